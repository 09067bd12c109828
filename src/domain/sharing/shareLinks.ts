import type { ShareLink } from '@/types/records';

export function getShareUrl(publicUrl: string, link: Pick<ShareLink, 'token'>): string {
  return `${publicUrl}/history/${link.token}`;
}

/** Orders active links before revoked ones, and each group newest first. */
export function sortShareLinks(links: readonly ShareLink[]): ShareLink[] {
  return [...links].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
