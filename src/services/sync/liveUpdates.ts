import type { Schemas } from '@/types/records';

import { createBackoff, type Scheduler } from './backoff';

const CLOSE_CODE_SESSION_INVALID = 4401;

interface LiveUpdatesOptions {
  apiUrl: string;
  token: string;
  scheduler: Scheduler;
  requestSync(): void;
}

/** Keeps a WebSocket open and requests a sync at each signal. Returns the function that closes it. */
export function openLiveUpdates(options: LiveUpdatesOptions): () => void {
  const { apiUrl, token, scheduler, requestSync } = options;
  const backoff = createBackoff(scheduler, connect);
  let socket: WebSocket;

  function connect(): void {
    let wasReady = false;
    const authentication: Schemas['LiveAuthentication'] = { token };
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    // Both signals call for a pull: `ready` may follow changes made while disconnected.
    socket.onmessage = () => {
      wasReady = true;
      backoff.reset();
      requestSync();
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      // The sync finds out whether the server is unreachable, or why the session ended.
      if (wasReady || code === CLOSE_CODE_SESSION_INVALID) requestSync();
      backoff.scheduleRetry();
    };
  }

  connect();
  return () => {
    backoff.reset();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
