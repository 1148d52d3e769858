const respond = (body, status = 200) => new Response(JSON.stringify(body), { status });

/**
 * A `fetch` that answers the Drive v3 requests of react-native-cloud-storage from memory. It accepts
 * only `validToken`, and like a real server reads only Content-Length bytes of a body.
 */
export function createFakeDriveServer() {
  const server = { files: new Map(), validToken: 'token-1', isFull: false, fetch: handleRequest };

  function listFiles(query) {
    const requestedName = /name = '([^']+)'/.exec(query)?.[1];
    const names = [...server.files.keys()].filter((name) => name === (requestedName ?? name));
    return respond({ files: names.map((name) => ({ id: name, name, mimeType: 'text/plain' })) });
  }

  function uploadFile(fileId, { headers, body }) {
    if (server.isFull) {
      return respond({ error: { code: 403, errors: [{ reason: 'storageQuotaExceeded' }] } }, 403);
    }
    const text = Buffer.from(body).subarray(0, Number(headers['Content-Length'])).toString();
    if (fileId) server.files.set(fileId, text);
    else {
      const [metadata, content] = [...text.matchAll(/\r\n\r\n(.*)\r\n/g)].map((match) => match[1]);
      server.files.set(JSON.parse(metadata).name, content);
    }
    return respond({ id: fileId });
  }

  async function handleRequest(address, request) {
    const url = new URL(address);
    const fileId = url.pathname.split('/files/')[1];
    if (request.headers.Authorization !== `Bearer ${server.validToken}`) {
      return respond({ error: { code: 401, status: 'UNAUTHENTICATED' } }, 401);
    }
    if (url.pathname.startsWith('/upload/')) return uploadFile(fileId, request);
    if (!fileId) return listFiles(url.searchParams.get('q'));
    if (request.method !== 'DELETE') return new Response(server.files.get(fileId));
    server.files.delete(fileId);
    return new Response(null, { status: 204 });
  }

  return server;
}
