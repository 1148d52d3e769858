import type { Services } from '../../src/services/services';
import { unlockEarnedCards } from '../../src/store/collection-actions';
import { INTRODUCTION_SEEN, RECENTLY_VIEWED } from '../../src/store/preferences';
import { loadRuntime } from '../../src/store/runtime';
import { getOption } from '../options';
import { createDemoCollection, DEMO_SIZES } from './demo-collection';

/** Prepares empty storage as the `demo` option asks. Without the option, it is a first launch. */
export async function loadDemoData(services: Services): Promise<void> {
  const demo = getOption('demo');
  if (demo === null || (await services.storage.getAllKeys()).length > 0) return;

  const runtime = await loadRuntime(services);
  runtime.deviceValues.set(INTRODUCTION_SEEN, true);
  const size = DEMO_SIZES[demo];
  if (size) {
    await runtime.catalog.refresh();
    const { catalog } = runtime.catalog.getState();
    const changes = createDemoCollection(catalog, size, services.clock.now());
    runtime.records.write(changes);
    unlockEarnedCards(runtime);
    runtime.deviceValues.set(
      RECENTLY_VIEWED,
      changes.slice(0, 8).map((change) => change.id),
    );
  }
  await runtime.writeQueue.flush();
}
