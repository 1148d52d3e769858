import { createFakeServices } from './fakes/services';
import { loadRuntime } from '../src/store/runtime';

/** A runtime with a refreshed catalog and `changes` applied. No background task runs. */
export async function createTestRuntime({ services = createFakeServices(), changes = [] } = {}) {
  const runtime = await loadRuntime(services);
  await runtime.catalog.refresh();
  runtime.records.write(changes);
  await runtime.writeQueue.flush();
  return runtime;
}
