const WEB_URL = /^https?:\/\/(?:www\.)?([^\s/?#@:\\]+\.[^\s/?#@:\\]+)(?::\d+)?(?:[/?#]\S*)?$/i;

/** Returns the host of an http(s) URL without "www.", or null for any other text. */
export function getWebHost(url: string): string | null {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}

/** Completes an address typed without its scheme. Text that is no web address stays as it is. */
export function completeWebUrl(text: string): string {
  const url = text.trim().replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return getWebHost(url) === null && getWebHost(`https://${url}`) !== null ? `https://${url}` : url;
}
