/** Runs in the page: stores `newEntry` in the stand-in cloud, if given, and returns all texts. */
async function accessCloud(newEntry) {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await waitForResult(indexedDB.open('cloud'));
  const store = database.transaction('files', 'readwrite').objectStore('files');
  if (newEntry) store.put(newEntry.text, newEntry.fileName);
  return waitForResult(store.getAll());
}

/** The app has to have synced once, which creates the stand-in's database. */
export function readCloudTexts(page) {
  return page.evaluate(accessCloud, null);
}

export async function writeCloudFile(page, fileName, text) {
  await page.evaluate(accessCloud, { fileName, text });
}
