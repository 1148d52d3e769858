import { readPicture } from './flavor-pictures';
import type { Runtime } from './runtime';
import { combineSubscriptions, subscribeDebounced } from './subscriptions';
import { createWidgetContent, type WidgetContent } from './widget-content';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';

const UPDATE_DELAY_MS = 1_000;

/** Calls of the returned function run in sequence. A failure is retried by the next call. */
function serializeCalls<Argument>(task: (argument: Argument) => Promise<void>) {
  let lastCall = Promise.resolve();
  return (argument: Argument) => {
    lastCall = lastCall.then(() => task(argument)).catch(() => {});
  };
}

async function updateThumbnails(services: Services, { flavorsByThumbnailName }: WidgetContent) {
  const { widgets } = services;
  const storedNames = await widgets.listThumbnailNames();
  const unusedNames = storedNames.filter((name) => !flavorsByThumbnailName.has(name));
  await Promise.all(unusedNames.map((name) => widgets.removeThumbnail(name)));

  const missing = [...flavorsByThumbnailName].filter(([name]) => !storedNames.includes(name));
  const results = await Promise.allSettled(
    missing.map(async ([name, flavor]) => {
      const bytes = await readPicture(services, flavor);
      if (bytes === null) throw new Error(`The picture of flavor ${flavor.id} is unavailable`);
      await widgets.writeThumbnail(name, bytes);
    }),
  );
  if (results.some(({ status }) => status === 'fulfilled')) await widgets.reloadWidgets();
}

/** Keeps the widgets' snapshot and thumbnails equal to the records, the catalog and the language. */
export function startWidgetUpdates(runtime: Runtime): Unsubscribe {
  const { services, records, flavors } = runtime;
  let writtenJson = '';

  // Two queues, so that a slow picture download never delays the texts.
  const enqueueSnapshot = serializeCalls(async ({ snapshot }: WidgetContent) => {
    const json = JSON.stringify(snapshot);
    if (json === writtenJson) return;
    await services.widgets.writeSnapshot(snapshot);
    await services.widgets.reloadWidgets();
    writtenJson = json;
  });
  const enqueueThumbnails = serializeCalls((content: WidgetContent) =>
    updateThumbnails(services, content),
  );

  function updateWidgets() {
    const content = createWidgetContent(runtime);
    enqueueSnapshot(content);
    enqueueThumbnails(content);
  }

  return combineSubscriptions([
    subscribeDebounced([records, flavors], UPDATE_DELAY_MS, updateWidgets),
    // Timers stop in the background, and the date or the device's language can change there.
    services.device.subscribeToForeground(updateWidgets),
  ]);
}
