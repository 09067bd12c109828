export type WorkAction = 'replace' | 'inspect' | 'adjust' | 'lubricate' | 'clean' | 'service';

function indexWords<Value extends string>(wordsByValue: Record<Value, string>): Map<string, Value> {
  return new Map(
    (Object.entries(wordsByValue) as [Value, string][]).flatMap(([value, words]) =>
      words.split(/,\s*/).map((word) => [word, value] as const),
    ),
  );
}

export const ACTIONS_BY_WORD = indexWords<WorkAction>({
  replace: `replace, replaced, replacement, change, changed, new, renew, renewed, fresh, flush,
    flushed, swap, swapped, fit, fitted, install, installed, cambio, wechsel, neu, troca`,
  inspect: 'inspect, inspected, inspection, check, checked, test, tested',
  adjust: `adjust, adjusted, adjustment, clearance, slack, tension, tensioned, tighten, tightened,
    lash, set`,
  lubricate: 'lube, lubed, lubricate, lubricated, lubrication, grease, greased, oiled, wax, waxed',
  clean: 'clean, cleaned, cleaning, wash, washed',
  service: 'service, serviced, maintenance',
});

export const FILLER_WORDS = new Set(['and', 'the', 'of', 'done', 'de', 'di']);

/** Words that narrow a subject without changing the job, such as the grade of an oil. */
export const DETAIL_WORD =
  /^(front|rear|both|full|semi|synthetic|mineral|dot|annual|yearly|major|minor|mile|mi|km|[a-z]|.*\d.*)$/;

export const SPELLINGS = new Map([
  ['tyre', 'tire'],
  ['sparkplug', 'spark plug'],
  ['break', 'brake'],
  ['carb', 'carburetor'],
  ['carburettor', 'carburetor'],
]);

/** Other names of a subject, in the singular. An action in the result applies when none is given. */
export const SYNONYMS = indexWords({
  'engine oil': 'oil, motor oil, olwechsel, motorol, ol, olio, aceite, oleo, vidange',
  'oil filter': 'engine oil filter, olfilter, filtro olio, filtro aceite',
  'air filter': 'air cleaner, air filter element, air cleaner element, luftfilter, filtro aria',
  'spark plug': 'plug, zundkerze, zundkerzen, candela, candele, bujia, bougie',
  'valve clearance': 'valve, tappet, valve shim, shim, ventilspiel',
  'brake fluid': 'brake oil, bremsflussigkeit',
  'brake pad': 'pad, bremsbelage',
  coolant: 'antifreeze, engine coolant, radiator, radiator fluid, kuhlmittel, kuhlflussigkeit',
  chain: 'drive chain, kette, catena, cadena',
  'drive belt': 'belt',
  'final drive oil': 'final drive, final drive fluid, final gear oil, shaft oil, shaft drive oil',
  'transmission oil': 'gearbox oil, transmission fluid, trans oil, trans fluid',
  'primary oil': 'primary fluid, primary chaincase oil',
  'fork oil': 'fork fluid, gabelol',
  'steering bearing': 'steering head bearing, head bearing, headstock bearing',
  'throttle sync': 'throttle body sync, carburetor sync',
  'tire inspect': 'tire pressure',
  battery: 'batteria, batterie, bateria',
});
