import type { Average } from '../../services/api/api';
import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import { combineSubscriptions } from '../subscriptions';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Reports a flavor's average, and each change of it while the app is in the foreground.
 * `listener` gets null when the average cannot be loaded.
 */
export function subscribeToAverage(
  { api, device }: Pick<Services, 'api' | 'device'>,
  flavorId: string,
  listener: (average: Average | null) => void,
): Unsubscribe {
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let disconnect = () => {};

  function connect(): void {
    disconnect();
    let isResponseObsolete = false;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    // The plain request serves networks that block WebSockets, and detects being offline.
    void api
      .getAverage(flavorId)
      .catch(() => null)
      .then((average) => {
        if (!isResponseObsolete) listener(average);
      });

    const closeSocket = api.watchAverage(flavorId, {
      onAverage(average) {
        isResponseObsolete = true;
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        listener(average);
      },
      onClose() {
        reconnectTimer = setTimeout(connect, reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      },
    });

    disconnect = () => {
      disconnect = () => {};
      isResponseObsolete = true;
      clearTimeout(reconnectTimer);
      closeSocket();
    };
  }

  connect();
  return combineSubscriptions([
    device.subscribeToForeground((isForeground) => (isForeground ? connect() : disconnect())),
    () => disconnect(),
  ]);
}
