/** A phone app carries its own code. See the web implementation. */
export function registerServiceWorker(): void {}
