import type { DistanceUnit } from '@/types/records';

import { CURRENCY_CODES } from '../../currencies';
import { splitWords } from '../text';

export function parseUnit(label: string): DistanceUnit | null {
  if (/^(kms?|kilomet(er|re)s?)$/i.test(label)) return 'km';
  return /^(mi|miles?)$/i.test(label) ? 'mi' : null;
}

export function isHourUnit(label: string): boolean {
  return /^(h|hrs?|hours?)$/i.test(label);
}

/** The currencies of each lower-case symbol, the most widely used first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    r$: 'BRL',
    '€': 'EUR',
    euro: 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    '₹': 'INR',
    rs: 'INR PKR LKR NPR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₱': 'PHP',
    '₫': 'VND',
    '฿': 'THB',
    '₴': 'UAH',
    '₪': 'ILS',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    fr: 'CHF',
    kr: 'SEK NOK DKK ISK',
    rp: 'IDR',
    rm: 'MYR',
    r: 'ZAR',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

const KNOWN_CODES = new Set<string>(CURRENCY_CODES);

/** A symbol that several currencies share means `preferredCurrency` when that is one of them. */
export function parseCurrency(label: string, preferredCurrency: string): string | null {
  const codes = CURRENCIES_BY_SYMBOL.get(label.toLowerCase());
  if (codes) return codes.includes(preferredCurrency) ? preferredCurrency : (codes[0] ?? null);
  const code = label.replace('$', '').toUpperCase();
  return KNOWN_CODES.has(code) ? code : null;
}

/** Reads the unit in a header such as "Odo (km)" or "Miles". "Mileage" names no unit. */
export function findHeaderUnit(header: string): DistanceUnit | null {
  return splitWords(header).map(parseUnit).find(Boolean) ?? null;
}

/** Reads the currency in a header such as "Cost (€)" or "Price EUR". */
export function findHeaderCurrency(header: string, preferredCurrency: string): string | null {
  const labels = header.normalize('NFKC').split(/[\s_()[\]]+/);
  return labels.map((label) => parseCurrency(label, preferredCurrency)).find(Boolean) ?? null;
}

export function isCheckMark(cell: string): boolean {
  return /^(x|y|yes|true|done|[✓✔✅☑]\ufe0f?)$/i.test(cell);
}
