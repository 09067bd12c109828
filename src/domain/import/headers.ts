import { toKeyword } from './text';
import type { ColumnMapping, ImportField } from './types';

/** The headers of each field, as keywords. Where a file has several, the earliest wins. */
const HEADER_KEYWORDS: Partial<Record<ImportField, string>> = {
  date: `servicedate dateofservice datedone datecompleted date when day datum fecha data дата`,
  odometer: `odometer odometerreading odo mileage milage miles mi km kms kilometers kilometres
    kilometerstand kmstand tachostand kilometrage kilometraje chilometri chilometraggio odometro
    quilometragem distance пробег`,
  engineHours: `enginehours hourmeter hours hrs betriebsstunden`,
  work: `subservicetypes subtypes typeofservice costtitle workdone workperformed work
    serviceperformed servicedone description service services maintenance job jobs task tasks item
    title what arbeit arbeiten beschreibung travaux descripcion trabajo descrizione lavoro descricao
    servico servicetype details type category`,
  cost: `totalcost totalprice total cost costs price amount paid spent kosten preis betrag prix cout
    montant costo coste precio importe prezzo custo valor`,
  currency: `currency wahrung devise moneda valuta`,
  unit: `distanceunit odometerunit unit units`,
  place: `shop shopname extrafieldshop placename place localservice workshop dealer garage mechanic
    vendor location where doneby werkstatt taller officina`,
  notes: `notes note comments comment remarks notizen bemerkung bemerkungen remarques notas details
    description`,
  vehicle: `vehicle vehiclename carname bike motorcycle fahrzeug motorrad`,
  type: `servicetype type category`,
};

const KEYWORDS_BY_FIELD = Object.entries(HEADER_KEYWORDS).map(
  ([field, keywords]) => [field as ImportField, keywords.split(/\s+/)] as const,
);

const ALL_KEYWORDS = new Set(KEYWORDS_BY_FIELD.flatMap(([, keywords]) => keywords));

const MAX_HEADER_LENGTH = 60;

/** Ignores a unit or a currency after the name, as in "Odo (km)" and "Cost EUR". */
function toHeaderKeyword(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  const name = header
    .normalize('NFKC')
    .replace(/[([].*[)\]]|[€£¥₹]/g, '')
    .trim();
  const keyword = toKeyword(name);
  return ALL_KEYWORDS.has(keyword)
    ? keyword
    : toKeyword(name.replace(/[\s_](in\s)?(km|mi|miles|usd|eur|gbp|cad|aud|inr)$/i, ''));
}

export function isKnownHeader(cell: string): boolean {
  return ALL_KEYWORDS.has(toHeaderKeyword(cell));
}

export function mapColumns(headers: readonly string[]): ColumnMapping {
  const unusedKeywords = headers.map(toHeaderKeyword);
  const mapping: ColumnMapping = {};
  for (const [field, keywords] of KEYWORDS_BY_FIELD) {
    const keyword = keywords.find((candidate) => unusedKeywords.includes(candidate));
    if (keyword === undefined) continue;
    const columnIndex = unusedKeywords.indexOf(keyword);
    mapping[field] = columnIndex;
    unusedKeywords[columnIndex] = '';
  }
  return mapping;
}

/** Returns the index of the column with the given name, however it is cased or spaced. */
export function findColumn(headers: readonly string[], name: string): number | undefined {
  const columnIndex = headers.map(toKeyword).indexOf(toKeyword(name));
  return columnIndex === -1 ? undefined : columnIndex;
}

export function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Returns the spreadsheet name of a column: A for index 0, AA for index 26. */
export function toColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : toColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
