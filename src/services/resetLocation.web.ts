/** Returns the URL to the Garage, which the next sign-in then opens. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/');
}
