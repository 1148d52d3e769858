import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { DeviceValue } from './device-values';
import { selectSettings, type RecordState } from './record-store';
import type { Runtime } from './runtime';
import { getFlavorState } from '../domain/flavor-state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices() {
  return useRuntime().services;
}

/** `selector` has to return a stored value or a primitive, never a new object. */
export function useRecords<Selection>(selector: (state: RecordState) => Selection): Selection {
  return useStore(useRuntime().records, selector);
}

export function useSettings() {
  return useRecords(selectSettings);
}

/** Re-renders only when the state of this flavor changes. */
export function useFlavorState(flavorId: string) {
  return useRecords((state) => getFlavorState(state.flavorState, flavorId));
}

export function useFlavorStates() {
  return useRecords((state) => state.flavorState);
}

export function useFlavorIndex() {
  return useStore(useRuntime().flavors);
}

export function useFlavor(flavorId: string) {
  return useStore(useRuntime().flavors, (index) => index.flavorsById.get(flavorId));
}

export function useCatalogState() {
  return useStore(useRuntime().catalog);
}

export function useDeviceValue<Value>(definition: DeviceValue<Value>) {
  const { deviceValues } = useRuntime();
  const value = useSyncExternalStore(deviceValues.subscribe, () => deviceValues.get(definition));
  const setValue = (newValue: Value) => deviceValues.set(definition, newValue);
  return [value, setValue] as const;
}
