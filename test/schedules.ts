import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEFAULT_BUILD } from '@/domain/schedule/generalChecklist';
import { planSchedule } from '@/domain/schedule/planSchedule';
import type { ScheduleStart } from '@/domain/schedule/startJobs';
import type {
  BikeBuild,
  MeterSetup,
  ScheduleTemplate,
  ScheduleTexts,
} from '@/domain/schedule/types';

const DIRECTORY = path.join(__dirname, '../server/internal/catalog/schedules');

/** The server's schedule files, by file name without the extension. */
export const TEMPLATES_BY_FILE: Record<string, ScheduleTemplate> = Object.fromEntries(
  readdirSync(DIRECTORY).map((fileName) => {
    const file = JSON.parse(readFileSync(path.join(DIRECTORY, fileName), 'utf8'));
    return [path.parse(fileName).name, { note: '', ...file, sourceTitle: file.source.title }];
  }),
);

export const TEMPLATES = Object.values(TEMPLATES_BY_FILE);

const TEXTS: ScheduleTexts = {
  getGeneralJobName: (key) => key,
  generalInspectionNote: 'generalInspectionNote',
  getFoldedJobName: (name) => name,
  getFirstTimeName: (jobName) => `${jobName} (first)`,
};

/** Plans a schedule file, or the general checklist for null. The bike defaults to miles. */
export function planFile(fileName: string | null, bike: Partial<MeterSetup & BikeBuild> = {}) {
  const template = fileName === null ? null : TEMPLATES_BY_FILE[fileName];
  if (template === undefined) throw new Error(`No schedule file is named ${fileName}`);
  return planSchedule(
    template,
    { unit: 'mi', meterType: 'distance', ...DEFAULT_BUILD, ...bike },
    TEXTS,
  );
}

export function buildStart(
  odometer: number,
  overrides: Partial<ScheduleStart> = {},
): ScheduleStart {
  return {
    bikeId: 'bike',
    modelYear: 2021,
    today: '2026-01-10',
    originDate: '2026-01-10',
    distance: { dashValue: odometer, total: odometer },
    hours: null,
    ...overrides,
  };
}

export function findByKey<Job extends { key: string | null }>(jobs: readonly Job[], key: string) {
  return jobs.find((job) => job.key === key);
}
