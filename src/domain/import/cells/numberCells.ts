import { Big } from 'big.js';

import { type DecimalSeparator, parseDecimal } from '../../numbers';

/**
 * What the separator means in a number such as 1,234: the given one is decimal and the other
 * groups digits, or either one does.
 */
export type SeparatorRule = DecimalSeparator | 'alwaysDecimal' | 'alwaysGroup';

export interface NumberCell {
  /** The digits with their separators and exponent. */
  digits: string;
  /** A unit or currency before or after the digits. */
  label: string;
  isNegative: boolean;
}

const BLANK_CELL = /^([-–—?]*|n\/?a|none|null|unknown|tbd)$/i;
const NUMBER_CELL = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/i;
const MISPLACED_SPACE = / (?!\d{3}(\D|$))/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MAX_NUMBER_LENGTH = 50;

export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell);
}

/** Splits a cell such as "1 189,00 €". Returns null unless it holds exactly one number. */
export function splitNumberCell(cell: string): NumberCell | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = cell
    .normalize('NFKC')
    .replace(/^[~≈] */, '')
    .replace(/^Rs\./i, 'Rs')
    // "55,-" and "500/-" are whole amounts.
    .replace(/[.,/][-–]+/, '');
  const [, prefix = '', digits, suffix = ''] = NUMBER_CELL.exec(text) ?? [];
  if (digits === undefined || MISPLACED_SPACE.test(digits)) return null;
  const label = prefix + suffix;
  return { digits, label: label.replace(/[-−().\s]/g, ''), isNegative: /[-−(]/.test(label) };
}

function chooseSeparator(digits: string, rule: SeparatorRule): DecimalSeparator {
  if (rule === 'alwaysDecimal') return digits.includes(',') ? ',' : '.';
  if (rule === 'alwaysGroup') return AMBIGUOUS_DIGITS.exec(digits)?.[1] === '.' ? ',' : '.';
  return rule;
}

/** Returns a decimal string such as "1234.5", or null when the separators make no number. */
export function parseDigits(digits: string, rule: SeparatorRule): string | null {
  const [mantissa = '', exponent] = digits.toLowerCase().split('e');
  if (exponent === undefined) return parseDecimal(mantissa, chooseSeparator(mantissa, rule));
  const decimal = parseDecimal(mantissa, chooseSeparator(mantissa, 'alwaysDecimal'));
  return decimal === null ? null : new Big(`${decimal}e${exponent}`).toFixed();
}

export interface SeparatorEvidence {
  /** The decimal separators that the numbers prove. */
  separators: Set<DecimalSeparator>;
  /** Digits such as 1,234, which are valid with either decimal separator. */
  ambiguousDigits: string | null;
}

export function getOtherSeparator(separator: string): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

export function findSeparators(numbers: readonly NumberCell[]): SeparatorEvidence {
  const evidence: SeparatorEvidence = { separators: new Set(), ambiguousDigits: null };
  for (const { digits } of numbers) {
    const [last, previous] = (digits.match(/[.,]/g) ?? []).reverse() as DecimalSeparator[];
    if (last === undefined) continue;
    if (AMBIGUOUS_DIGITS.test(digits)) evidence.ambiguousDigits ??= digits;
    // A separator that repeats, as in 1,234,567, groups digits.
    else evidence.separators.add(last === previous ? getOtherSeparator(last) : last);
  }
  return evidence;
}
