import { findTemplatesOfMake, normalizeMake, normalizeName } from './matchTemplates';
import type { ScheduleTemplate } from './types';

const SUGGESTION_COUNT = 5;

/** The first entries are the suggestions for an empty field. */
const COMMON_MAKES = [
  ...['Honda', 'Yamaha', 'Kawasaki', 'Suzuki', 'Harley-Davidson', 'BMW', 'KTM', 'Ducati'],
  ...['Triumph', 'Royal Enfield', 'Aprilia', 'Bajaj', 'Benelli', 'Beta', 'Buell', 'Can-Am'],
  ...['CFMOTO', 'Energica', 'GasGas', 'Hero', 'Husqvarna', 'Indian', 'Jawa', 'Kymco', 'LiveWire'],
  ...['Moto Guzzi', 'Moto Morini', 'MV Agusta', 'Norton', 'Piaggio', 'Sherco', 'Sur-Ron', 'SYM'],
  ...['TVS', 'Ural', 'Vespa', 'Victory', 'Voge', 'Zero'],
];

/** Returns the names that contain `text`, prefixes first, and none once `text` is one of them. */
function filterNames(names: readonly string[], text: string): string[] {
  if (names.includes(text.trim())) return [];
  const query = normalizeName(text);
  const matchingNames = names.filter((name) => normalizeName(name).includes(query));
  const prefixedNames = matchingNames.filter((name) => normalizeName(name).startsWith(query));
  return [...new Set([...prefixedNames, ...matchingNames])].slice(0, SUGGESTION_COUNT);
}

function listMakes(templates: readonly ScheduleTemplate[]): string[] {
  return [...COMMON_MAKES, ...templates.map((template) => template.make)];
}

/** Omits an alias that only spells its model differently. */
function listModels(templates: readonly ScheduleTemplate[], make: string): string[] {
  const templatesOfMake = findTemplatesOfMake(templates, make);
  const aliases = templatesOfMake.flatMap((template) =>
    template.aliases.filter((alias) => normalizeName(alias) !== normalizeName(template.model)),
  );
  return [...templatesOfMake.map((template) => template.model), ...aliases];
}

export function suggestMakes(templates: readonly ScheduleTemplate[], text: string): string[] {
  return filterNames(listMakes(templates), text);
}

/** Aliases appear only once the rider types, since many just reorder their model's name. */
export function suggestModels(
  templates: readonly ScheduleTemplate[],
  make: string,
  text: string,
): string[] {
  const names =
    text.trim() === ''
      ? findTemplatesOfMake(templates, make).map((template) => template.model)
      : listModels(templates, make);
  return filterNames(names, text);
}

/** Returns the manufacturer's spelling of a known make and model, and other text as typed. */
export function spellBikeName(
  templates: readonly ScheduleTemplate[],
  { make, model }: { make: string; model: string },
): { make: string; model: string } {
  const knownMake = listMakes(templates).find(
    (name) => normalizeMake(name) === normalizeMake(make),
  );
  const knownModel = listModels(templates, make).find(
    (name) => normalizeName(name) === normalizeName(model),
  );
  return { make: knownMake ?? make.trim(), model: knownModel ?? model.trim() };
}
