/** Runs in the page: stores `newEntry` in the stand-in cloud, if given, and returns all texts. */
async function accessCloud(newEntry) {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const openRequest = indexedDB.open('cloud');
  // A test can get here before the app's first sync has created the store.
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore('files');
  const database = await waitForResult(openRequest);
  const store = database.transaction('files', 'readwrite').objectStore('files');
  if (newEntry) store.put(newEntry.text, newEntry.fileName);
  return waitForResult(store.getAll());
}

export function readCloudTexts(page) {
  return page.evaluate(accessCloud, null);
}

export async function writeCloudFile(page, fileName, text) {
  await page.evaluate(accessCloud, { fileName, text });
}
