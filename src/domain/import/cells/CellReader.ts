import { Big } from 'big.js';

import type { CalendarDate } from '../../dates';
import { LIMITS } from '../../limits';
import { addAmounts } from '../../money';
import { convertDistance } from '../../units';
import { getCell } from '../headers';
import type { ImportSettings } from '../settings';
import { toKeyword } from '../text';
import type { CellProblem, CellProblemCode, ImportField, ImportTarget, SourceRow } from '../types';
import { parseDateCell } from './dateCells';
import { isCheckMark, isHourUnit, parseCurrency, parseUnit } from './labels';
import { isBlankCell, parseDigits, type SeparatorRule, splitNumberCell } from './numberCells';

/** "14k" and "14k mi", but not "14 km". */
const THOUSANDS_LABEL = /^k(?=$|km|mi)/i;

/** Reads the cells of one row. An invalid cell reads as empty and is added to `problems`. */
export class CellReader {
  readonly problems: CellProblem[] = [];

  constructor(
    readonly row: SourceRow,
    private readonly settings: ImportSettings,
    private readonly target: ImportTarget,
  ) {}

  getCell(field: ImportField): string {
    const { mapping, checklist } = this.settings;
    if (field !== 'work' || checklist.size === 0) return getCell(this.row.cells, mapping[field]);
    return [...checklist]
      .filter(([columnIndex]) => isCheckMark(getCell(this.row.cells, columnIndex)))
      .map(([, header]) => header)
      .join(', ');
  }

  reject(field: ImportField, code: CellProblemCode, limit?: number): null {
    const columnIndex = this.settings.mapping[field] ?? null;
    this.problems.push({ code, columnIndex, value: this.getCell(field), limit });
    return null;
  }

  readText(field: ImportField, maxLength: number): string {
    const text = this.getCell(field);
    if (text.length > maxLength) this.reject(field, 'tooLong', maxLength);
    return text;
  }

  readChoice<Choice extends string>(field: ImportField, choices: readonly Choice[]): Choice | null {
    const cell = this.getCell(field);
    if (cell === '') return null;
    const keyword = toKeyword(cell);
    return choices.find((choice) => choice === keyword) ?? this.reject(field, 'unknownValue');
  }

  readDate(): CalendarDate | null {
    const cell = this.getCell('date');
    if (cell === '') return this.reject('date', 'missing');
    const date = parseDateCell(cell, this.settings.dateOrder);
    if (date === null) return this.reject('date', 'notDate');
    return date > this.target.today ? this.reject('date', 'futureDate') : date;
  }

  /** Returns the distance in the bike's storage unit. */
  readDistance(field: ImportField): number | null {
    const number = this.readNumber(field, this.settings.distanceRule);
    if (number === null) return null;
    const unitLabel = number.label.replace(THOUSANDS_LABEL, '');
    if (unitLabel !== '' && !parseUnit(unitLabel)) return this.reject(field, 'notNumber');
    const value = unitLabel === number.label ? number.value : number.value.times(1000);
    const namedUnit = parseUnit(unitLabel || toKeyword(this.getCell('unit')));
    const unit = namedUnit && namedUnit !== this.settings.fileUnit ? namedUnit : this.settings.unit;
    const distance = convertDistance(value.round(3).toNumber(), unit, this.target.bike.unit);
    return distance > LIMITS.odometer ? this.reject(field, 'tooHigh', LIMITS.odometer) : distance;
  }

  readHours(field: ImportField): number | null {
    const number = this.readNumber(field, this.settings.amountRule);
    if (number === null) return null;
    if (number.label !== '' && !isHourUnit(number.label)) return this.reject(field, 'notNumber');
    const hours = number.value.round(1).toNumber();
    return hours > LIMITS.engineHours ? this.reject(field, 'tooHigh', LIMITS.engineHours) : hours;
  }

  readAmount(field: ImportField): string | null {
    if (/^free$/i.test(this.getCell(field))) return '0';
    const number = this.readNumber(field, this.settings.amountRule);
    if (number === null) return null;
    if (number.label !== '' && !this.parseCurrency(number.label)) {
      return this.reject(field, 'notNumber');
    }
    if (number.value.gt(LIMITS.amount)) return this.reject(field, 'tooHigh', LIMITS.amount);
    return number.value.round(3).toFixed();
  }

  /** Adds the labor column, where the file has one, to the cost column. */
  readCost(): string | null {
    const cost = addAmounts(this.readAmount('cost'), this.readAmount('laborCost'));
    return Number(cost) > LIMITS.amount ? this.reject('cost', 'tooHigh', LIMITS.amount) : cost;
  }

  readCurrency(): string {
    const currencyCell = this.getCell('currency');
    const label = currencyCell || (splitNumberCell(this.getCell('cost'))?.label ?? '');
    const currency = /^[A-Z]{3}$/.test(currencyCell) ? currencyCell : this.parseCurrency(label);
    if (currencyCell !== '' && currency === null) this.reject('currency', 'unknownValue');
    return currency && currency !== this.settings.fileCurrency ? currency : this.settings.currency;
  }

  private parseCurrency(label: string): string | null {
    const { fileCurrency } = this.settings;
    return parseCurrency(label, fileCurrency ?? this.target.defaultCurrency);
  }

  private readNumber(field: ImportField, rule: SeparatorRule) {
    const cell = this.getCell(field);
    if (isBlankCell(cell)) return null;
    const number = splitNumberCell(cell);
    const decimal = number && parseDigits(number.digits, rule);
    if (number === null || decimal === null) return this.reject(field, 'notNumber');
    if (number.isNegative) return this.reject(field, 'negative');
    return { value: new Big(decimal), label: number.label };
  }
}
