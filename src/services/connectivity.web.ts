/** Calls `listener` when the browser gains or loses a network. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}
