/** A phone app has no page to unload. See the web implementation. */
export function useUnloadWarning(_isEnabled: boolean): void {}
