import type {
  Bike,
  DistanceUnit,
  Draft,
  MaintenanceJob,
  OdometerReading,
  RepairItem,
  ServiceLog,
  Shop,
} from '@/types/records';

import type { CalendarDate } from '../dates';
import type { BikeHistory, CsvField } from '../export/csvFormat';
import type { DecimalSeparator } from '../numbers';

export type ImportFormat =
  'tappet' | 'spreadsheet' | 'lubeLogger' | 'fuelly' | 'fuelio' | 'drivvo' | 'aCar';

export type ImportField = CsvField | 'vehicle' | 'laborCost';

/** The zero-based column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export type DateOrder = 'dayFirst' | 'monthFirst';

export type FileProblem =
  'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'fuelLog' | 'notServiceHistory';

export type SkipReason =
  | 'duplicate'
  | 'excluded'
  | 'otherVehicle'
  | 'fuel'
  | 'notService'
  | 'template'
  | 'income'
  | 'total'
  | 'heading'
  | 'noWork';

export interface SourceRow {
  /** Counted from 1, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
  hasBrokenQuotes: boolean;
  /** Set where the file's format marks the row as something other than a service. */
  skipReason?: SkipReason;
}

export interface SourceTable {
  format: ImportFormat;
  /** Empty when the file has no header row. */
  headers: string[];
  mapping: ColumnMapping;
  rows: SourceRow[];
  /** Columns that each stand for the work in their header, and hold only check marks. */
  checklistColumns?: number[];
  /** What the file declares outside the table. */
  unit?: DistanceUnit;
  dateOrder?: DateOrder;
}

/** What the rider changed or answered in the preview. */
export interface ImportCorrections {
  mapping?: ColumnMapping;
  vehicle?: string;
  unit?: DistanceUnit;
  currency?: string;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  excludedRowNumbers?: readonly number[];
  /** Job ids by `WorkItem.key`. */
  jobIdsByWork?: ReadonlyMap<string, readonly string[]>;
}

/** The bike that receives the import. */
export interface ImportTarget extends BikeHistory {
  bike: Bike;
  jobs: readonly MaintenanceJob[];
  shops: readonly Shop[];
  defaultCurrency: string;
  today: CalendarDate;
}

export type CellProblemCode =
  | 'missing'
  | 'notDate'
  | 'futureDate'
  | 'notNumber'
  | 'negative'
  | 'tooHigh'
  | 'tooLong'
  | 'unknownValue'
  | 'notLink'
  | 'extraCell'
  | 'brokenQuotes';

export interface CellProblem {
  code: CellProblemCode;
  /** Null when the file has no column for the field. */
  columnIndex: number | null;
  value: string;
  limit?: number;
}

export interface InvalidRow {
  rowNumber: number;
  problems: CellProblem[];
}

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  cells: string[];
}

/** One piece of work in a description, such as "Oil" in "Oil, new tires". */
export interface WorkItem {
  /** Equal for texts that differ only in letter case, accents or punctuation. */
  key: string;
  text: string;
  jobIds: readonly string[];
  /** Whether the jobs' names say all that `text` says, so that the title can omit it. */
  isRedundant: boolean;
}

type Content<Record> = Omit<Draft<Record>, 'id' | 'bikeId' | 'importId' | 'importFingerprint'>;

interface EntrySource {
  row: SourceRow;
  /** The id of the exported record, in Tappet's own file. */
  sourceId: string | null;
}

export interface ServiceEntry extends EntrySource {
  entity: 'serviceLogs';
  content: Content<ServiceLog>;
  workItems: WorkItem[];
  /** One per source row. */
  fingerprints: string[];
}

export interface ReadingEntry extends EntrySource {
  entity: 'odometerReadings';
  content: Content<OdometerReading>;
}

export interface RepairEntry extends EntrySource {
  entity: 'repairItems';
  /** `logId` is the `sourceId` of a service. */
  content: Content<RepairItem>;
}

/** A record that the file describes, before it has an id. */
export type ImportEntry = ServiceEntry | ReadingEntry | RepairEntry;
