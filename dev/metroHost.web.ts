export function getMetroHost(): string {
  return window.location.hostname;
}
