import type { Unsubscribe } from '../services/device';

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Runs `task` `delayMs` after subscribing and `delayMs` after the last change of any store. */
export function subscribeDebounced(
  stores: { subscribe(listener: () => void): Unsubscribe }[],
  delayMs: number,
  task: () => void,
): Unsubscribe {
  let timer = setTimeout(task, delayMs);
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(task, delayMs);
  }
  const subscriptions = stores.map((store) => store.subscribe(restartTimer));
  return combineSubscriptions([...subscriptions, () => clearTimeout(timer)]);
}
