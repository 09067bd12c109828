export type DecimalSeparator = '.' | ',';

/** Spaces and apostrophes group digits in many locales and are never decimal separators. */
const NEUTRAL_GROUP_SEPARATORS = /[\s'’]/g;

/** Zero digits of the Arabic-Indic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    if (character === '٫') return '.';
    if (character === '٬') return '';
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

function parseWithSeparator(text: string, separator: DecimalSeparator): string | null {
  const [integerPart = '', fraction = '', ...extraParts] = text.split(separator);
  // Groups of two digits cover the Indian system, as in 1,00,000.
  const isValidInteger = /^(\d*|[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3})$/.test(integerPart);
  if (extraParts.length > 0 || !isValidInteger || !/^\d*$/.test(fraction)) return null;
  if (integerPart === '' && fraction === '') return null;
  const integer = integerPart.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  return fraction === '' ? integer : `${integer}.${fraction}`;
}

/**
 * Parses a non-negative number into a decimal string such as "1234.56", or returns null.
 * `separator` decides only text that is valid both ways, such as "1,234".
 */
export function parseDecimal(text: string, separator: DecimalSeparator): string | null {
  const compactText = normalizeDigits(text).replace(NEUTRAL_GROUP_SEPARATORS, '');
  return (
    parseWithSeparator(compactText, separator) ??
    parseWithSeparator(compactText, separator === '.' ? ',' : '.')
  );
}
