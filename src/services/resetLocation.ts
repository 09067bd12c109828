/** A phone app has no address bar. See the web implementation. */
export function resetLocation(): void {}
