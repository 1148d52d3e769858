import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError, type Api } from './api';

/** Longer than the server's request deadline, so that a timed-out write cannot land later. */
const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpApi(serverUrl: string): Api {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which has to count as a failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function request<Body>(method: string, path: string[], config?: AxiosRequestConfig) {
    const url = `/${path.map(encodeURIComponent).join('/')}`;
    const response = await client
      .request<Body>({ method, url, ...config })
      .catch((error: AxiosError) => {
        throw new ApiError(`${method} ${url}: ${error.message}`, error.response?.status ?? null);
      });
    return response.data;
  }

  const identify = (deviceKey: string) => ({ headers: { 'X-Device-Key': deviceKey } });

  return {
    serverUrl,
    getCatalog: (since) => request('GET', ['catalog'], { params: { since } }),
    putRating: (deviceKey, flavorId, score) =>
      request('PUT', ['ratings', flavorId], { ...identify(deviceKey), data: { score } }),
    deleteRating: (deviceKey, flavorId) =>
      request('DELETE', ['ratings', flavorId], identify(deviceKey)),
    deleteAllRatings: (deviceKey) => request('DELETE', ['ratings'], identify(deviceKey)),
    getAverage: (flavorId) => request('GET', ['ratings', flavorId, 'average']),
    watchAverage(flavorId, { onAverage, onClose }) {
      const origin = serverUrl.replace(/^http/, 'ws');
      const socket = new WebSocket(`${origin}/ratings/${encodeURIComponent(flavorId)}/live`);
      socket.onmessage = (event) => onAverage(JSON.parse(event.data));
      socket.onclose = onClose;
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
    getChart: (filter) => request('GET', ['charts'], { params: filter }),
    submitBarcode: (deviceKey, code, flavorId) =>
      request('POST', ['barcodes'], { ...identify(deviceKey), data: { code, flavorId } }),
    withdrawBarcode: (deviceKey, code) =>
      request('DELETE', ['barcodes', code], identify(deviceKey)),
    recordEvent: (name) => request('POST', ['events'], { data: { name } }),
    createTierList: (input) => request('POST', ['tierlists'], { data: input }),
    getTierList: (slug) => request('GET', ['tierlists', slug]),
    deleteTierList: (slug, deleteToken) =>
      request('DELETE', ['tierlists', slug], { headers: { 'X-Delete-Token': deleteToken } }),
  };
}
