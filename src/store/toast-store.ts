import { createStore } from 'zustand/vanilla';

export const UNDO_DURATION_MS = 10_000;

export interface Toast {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Runs when the toast ends without Undo: it timed out, became stale or was replaced. */
  onExpire?: () => void;
}

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

  function replaceToast(toast: Toast | null): Toast | null {
    const previous = store.getState().toast;
    store.setState({ toast });
    return previous;
  }

  return {
    ...store,
    show: (toast: Toast) => replaceToast(toast)?.onExpire?.(),
    expire: () => replaceToast(null)?.onExpire?.(),
    undo: () => replaceToast(null)?.onUndo?.(),
  };
}
