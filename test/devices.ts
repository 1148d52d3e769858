import { NOW } from './builders';
import { createFakeCloud } from './fakes/cloud';
import { createFakeServices } from './fakes/services';
import { createTestRuntime } from './runtime';
import { RECORD_DEFAULTS } from '../src/domain/records/record-kinds';

/** Services of a device that is signed in to the cloud account with `files`. */
export function createSyncedServices(files) {
  return createFakeServices({ cloud: createFakeCloud({ files }) });
}

/** `deviceCount` runtimes that share the cloud account with `files`. */
export async function createSyncedDevices(deviceCount) {
  const files = new Map();
  const createDevice = () => createTestRuntime({ services: createSyncedServices(files) });
  return { files, devices: await Promise.all(Array.from({ length: deviceCount }, createDevice)) };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export function getState(device, flavorId) {
  return device.records.getState().flavorState.get(flavorId);
}

export function getStateFileName(device) {
  return `state-${device.records.replicaId}.json`;
}

/** Tier list rows from flavor ids by tier. */
export function buildRows(flavorIdsByTier) {
  return RECORD_DEFAULTS.tierList.rows.map(({ tier }) => ({
    tier,
    flavorIds: flavorIdsByTier[tier] ?? [],
  }));
}

/** A `RecordChange` that creates a tier list or a custom flavor. */
export function buildCreation(kind, id, values = {}) {
  return { kind, id, values: { name: `Name of ${id}`, createdAt: NOW, ...values } };
}

export function buildLinkChange(slug, tierListId = 'list') {
  const values = { tierListId, url: `https://sipdex.example/t/${slug}`, contentHash: 'hash' };
  return { kind: 'shareLink', id: slug, values: { ...values, deleteToken: `token-${slug}` } };
}
