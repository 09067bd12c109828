/** Leaves the connection to the first screen and the first sync. */
const REGISTRATION_DELAY_MS = 3_000;

/** Caches the web app, so that it opens offline. Browsers allow it over HTTPS and on localhost. */
export function registerServiceWorker(): void {
  const isViewerPage = window.location.pathname.startsWith('/history/');
  if (isViewerPage || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // Registration fails without a connection, and the next visit repeats it.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  }, REGISTRATION_DELAY_MS);
}
