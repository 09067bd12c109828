import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { StoreApi } from 'zustand';

/** A swipe or a sheet reveals hidden content without selecting it, so it must not stay stale. */
export const MAXIMUM_DEFERRAL_MS = 1_000;

type Listener = () => void;
type NotifyListener = (listener: Listener) => void;

const NotifyContext = createContext<NotifyListener>((listener) => listener());

function createDeferrer(notifyThroughParent: NotifyListener) {
  const pendingListeners = new Set<Listener>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDeferring = false;

  function flushListeners(): void {
    clearTimeout(timer);
    pendingListeners.forEach((listener) => notifyThroughParent(listener));
    pendingListeners.clear();
  }

  return {
    notifyListener(listener: Listener): void {
      if (!isDeferring) return notifyThroughParent(listener);
      if (pendingListeners.size === 0) timer = setTimeout(flushListeners, MAXIMUM_DEFERRAL_MS);
      pendingListeners.add(listener);
    },
    /** Defers notifications until the returned function is called. */
    startDeferring(): () => void {
      isDeferring = true;
      return () => {
        isDeferring = false;
        flushListeners();
      };
    },
  };
}

interface DeferredUpdatesProps {
  isHidden: boolean;
  children: ReactNode;
}

/**
 * Keeps a hidden screen or tab from rendering on every store change, which would delay the visible
 * one. The children render the latest state before they are painted again.
 */
export function DeferredUpdates({ isHidden, children }: DeferredUpdatesProps): ReactNode {
  const notifyThroughParent = useContext(NotifyContext);
  const [{ notifyListener, startDeferring }] = useState(() => createDeferrer(notifyThroughParent));
  useLayoutEffect(() => (isHidden ? startDeferring() : undefined), [isHidden, startDeferring]);
  return <NotifyContext value={notifyListener}>{children}</NotifyContext>;
}

/** Zustand's `useStore`, subject to `DeferredUpdates`. A render always reads the latest state. */
export function useDeferrableStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const notifyListener = useContext(NotifyContext);
  const subscribe = useCallback(
    (listener: Listener) => store.subscribe(() => notifyListener(listener)),
    [store, notifyListener],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
