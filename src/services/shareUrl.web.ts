/** Many desktop browsers have no share sheet. */
export const CAN_SHARE_URL: boolean = 'share' in navigator;

/** Opens the share sheet. Closing it is not an error. */
export async function shareUrl(url: string, title: string): Promise<void> {
  try {
    await navigator.share({ url, title });
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}
