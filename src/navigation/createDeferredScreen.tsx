import { type ComponentType, type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

import { FailureView } from '@/components/FailureView';
import { LoadingView } from '@/components/LoadingView';

type DeferredScreens = typeof import('./deferredScreens');

interface ChunkState {
  screens: DeferredScreens | null;
  hasFailed: boolean;
}

// React.lazy would suspend each screen once even after the chunk has loaded, and would keep a
// failed download for good.
const chunk = createStore<ChunkState>(() => ({ screens: null, hasFailed: false }));

export function loadDeferredScreens(): void {
  if (chunk.getState().screens) return;
  chunk.setState({ hasFailed: false });
  import('./deferredScreens').then(
    (screens) => chunk.setState({ screens }),
    (error: unknown) => {
      console.error('Loading the deferred screens failed', error);
      chunk.setState({ hasFailed: true });
    },
  );
}

export function createDeferredScreen(name: keyof DeferredScreens): ComponentType<object> {
  return function DeferredScreen(props): ReactElement {
    const { screens, hasFailed } = useSyncExternalStore(chunk.subscribe, chunk.getState);
    useEffect(loadDeferredScreens, []);

    if (hasFailed) return <FailureView kind="downloadFailure" onRetry={loadDeferredScreens} />;
    if (!screens) return <LoadingView />;
    // The navigator passes the props of the route that `name` belongs to.
    const Component = screens[name] as ComponentType<object>;
    return <Component {...props} />;
  };
}
