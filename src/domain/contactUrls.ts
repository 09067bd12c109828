export function toPhoneUrl(phone: string): string {
  // An extension or a remark after the number would be dialed as more digits.
  const number = /\+?[\d(][\d\s().\-/]*/.exec(phone)?.[0] ?? '';
  return `tel:${number.replace('(0)', '').replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that it cannot add headers such as `?bcc=`. */
export function toMailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
