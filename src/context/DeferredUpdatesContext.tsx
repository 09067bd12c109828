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

interface Deferrer {
  notifyListener: NotifyListener;
  /** Defers notifications until the returned function is called. */
  startDeferring(): () => void;
}

const DeferrerContext = createContext(createDeferrer((listener) => listener()));

function createDeferrer(notifyThroughParent: NotifyListener): Deferrer {
  const pendingListeners = new Set<Listener>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deferralCount = 0;

  function flushListeners(): void {
    clearTimeout(timer);
    pendingListeners.forEach((listener) => notifyThroughParent(listener));
    pendingListeners.clear();
  }

  return {
    notifyListener(listener: Listener): void {
      if (deferralCount === 0) return notifyThroughParent(listener);
      if (pendingListeners.size === 0) timer = setTimeout(flushListeners, MAXIMUM_DEFERRAL_MS);
      pendingListeners.add(listener);
    },
    startDeferring(): () => void {
      deferralCount += 1;
      return () => {
        deferralCount -= 1;
        if (deferralCount === 0) flushListeners();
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
  const parentDeferrer = useContext(DeferrerContext);
  const [deferrer] = useState(() => createDeferrer(parentDeferrer.notifyListener));
  useLayoutEffect(() => (isHidden ? deferrer.startDeferring() : undefined), [isHidden, deferrer]);
  return <DeferrerContext value={deferrer}>{children}</DeferrerContext>;
}

/** Defers the store updates of the calling screen or tab while it is visible. */
export function useStartDeferring(): Deferrer['startDeferring'] {
  return useContext(DeferrerContext).startDeferring;
}

/** Zustand's `useStore`, subject to `DeferredUpdates`. A render always reads the latest state. */
export function useDeferrableStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const { notifyListener } = useContext(DeferrerContext);
  const subscribe = useCallback(
    (listener: Listener) => store.subscribe(() => notifyListener(listener)),
    [store, notifyListener],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
