import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { WriteQueue } from './write-queue';

const KEY_PREFIX = 'device:';

/** A stored value that stays on this device: it is neither synced nor backed up. */
export interface DeviceValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineDeviceValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceValue<Value> {
  return { key: KEY_PREFIX + name, schema, defaultValue };
}

export type DeviceValueStore = ReturnType<typeof createDeviceValueStore>;

export function createDeviceValueStore(entries: ReadonlyMap<string, string>, queue: WriteQueue) {
  const values = new Map<string, unknown>();
  const revision = createStore(() => 0);

  function readStoredValue<Value>({ key, schema, defaultValue }: DeviceValue<Value>): Value {
    const text = entries.get(key);
    try {
      return text === undefined ? defaultValue : schema.parse(JSON.parse(text));
    } catch {
      return defaultValue;
    }
  }

  function get<Value>(definition: DeviceValue<Value>): Value {
    if (!values.has(definition.key)) values.set(definition.key, readStoredValue(definition));
    return values.get(definition.key) as Value;
  }

  function set<Value>(definition: DeviceValue<Value>, value: NoInfer<Value>): void {
    values.set(definition.key, value);
    queue.enqueue(definition.key, JSON.stringify(value));
    revision.setState((count) => count + 1);
  }

  return { get, set, subscribe: (listener: () => void) => revision.subscribe(listener) };
}
