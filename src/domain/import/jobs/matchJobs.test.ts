import { buildJob } from '@test/builders';
import { buildImportTarget, importCsv } from '@test/importing';

const JOBS = Object.entries({
  engine_oil: 'Engine oil',
  oil_filter: 'Oil filter',
  fork_oil: 'Fork oil',
  air_filter_replace: 'Air filter',
  air_filter_inspect: 'Check air filter',
  chain_lube: 'Clean and lube chain',
  chain_slack: 'Chain slack',
  valve_clearance: 'Valve clearance',
  spark_plugs_replace: 'Spark plugs',
  brake_fluid: 'Brake fluid',
  rear_brake_fluid: 'Rear brake fluid',
  general_service: 'General inspection',
  tires_inspect: 'Check tires',
}).map(([key, name]) => buildJob({ id: key, key, name }));

async function importWork(description, jobs = JOBS, corrections = undefined) {
  const csv = `Date,Work\n2025-03-14,"${description}"`;
  const { logs } = await importCsv(csv, buildImportTarget({ jobs }), corrections);
  return { jobIds: logs[0].jobIds, title: logs[0].title };
}

it.each([
  ['Oil change', ['engine_oil']],
  ['ENGINE OIL', ['engine_oil']],
  ['Ölwechsel', ['engine_oil']],
  ['Oil and filter', ['engine_oil', 'oil_filter']],
  ['Changed oil & filter', ['engine_oil', 'oil_filter']],
  ['Oil, filter', ['engine_oil', 'oil_filter']],
  ['Oil/filter', ['engine_oil', 'oil_filter']],
  ['Air and oil filter', ['air_filter_replace', 'oil_filter']],
  ['Fork oil', ['fork_oil']],
  ['Oil filter', ['oil_filter']],
  ['Clean and lube chain', ['chain_lube']],
  ['Chain cleaned and lubed, new plugs', ['chain_lube', 'spark_plugs_replace']],
  ['Adjusted chain', ['chain_slack']],
  ['Valve check', ['valve_clearance']],
  ['Inspect air cleaner', ['air_filter_inspect']],
  ['New air filter', ['air_filter_replace', 'air_filter_inspect']],
  ['Tyre pressure', ['tires_inspect']],
])('"%s" becomes its jobs, with no title', async (description, jobIds) => {
  expect(await importWork(description)).toEqual({ jobIds, title: '' });
});

it.each([
  'Oil leak',
  'Check oil',
  'Topped up oil',
  'Shock oil',
  'Fuel filter',
  'No oil change',
  'Chain & sprockets',
  'Recall: brake switch',
])('"%s" matches no job and becomes the title', async (description) => {
  expect(await importWork(description)).toEqual({ jobIds: [], title: description });
});

it.each([
  ['New tires', ['tires_inspect'], 'New tires'],
  ['Oil change (Motul, 10W-40)', ['engine_oil'], 'Oil change (Motul, 10W-40)'],
  ['Front brake fluid', ['brake_fluid'], 'Front brake fluid'],
  ['Fork seals and oil', ['fork_oil'], 'Fork seals'],
  ['Oil change - Motul 7100', ['engine_oil'], 'Motul 7100'],
  ['Annual service', ['general_service'], 'Annual service'],
  ['Oil, heated grips', ['engine_oil'], 'Heated grips'],
])('"%s" keeps in the title what its jobs do not say', async (description, jobIds, title) => {
  expect(await importWork(description)).toEqual({ jobIds, title });
});

it('does not take fork oil for engine oil when the bike has no fork job', async () => {
  expect((await importWork('Fork oil change', JOBS.slice(0, 1))).jobIds).toEqual([]);
});

it('matches a custom job by the subject of its name', async () => {
  const job = buildJob({ name: 'Replace Scottoiler fluid', key: null });

  expect((await importWork('scottoiler fluid changed', [job])).jobIds).toEqual([job.id]);
});

it("uses the rider's choice instead of the suggestion", async () => {
  const jobIdsByWork = new Map([['oilchange', ['fork_oil']]]);

  expect(await importWork('Oil change', JOBS, { jobIdsByWork })).toEqual({
    jobIds: ['fork_oil'],
    title: 'Oil change',
  });
});
