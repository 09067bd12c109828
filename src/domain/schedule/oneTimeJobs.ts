import { listJobsInNote } from './foldJobs';
import {
  getMeterInterval,
  hasInterval,
  resolveFirstOccurrence,
  resolveIntervals,
} from './intervals';
import { getGroupTag } from './jobKinds';
import type { MeterSetup, Intervals, PlannedJob, ScheduleTexts, TemplateJob } from './types';

interface FirstOccurrence {
  job: TemplateJob;
  point: Intervals;
}

/** Whether a recurring job first falls due sooner than its regular interval would have it. */
function isEarly(point: Intervals, intervals: Intervals): boolean {
  const meterPoint = getMeterInterval(point);
  if (meterPoint !== null) return meterPoint < (getMeterInterval(intervals) ?? Infinity);
  return (
    point.monthInterval !== null && point.monthInterval < (intervals.monthInterval ?? Infinity)
  );
}

/** Returns the occurrences at the lowest meter value. */
function findFirstServiceItems(occurrences: readonly FirstOccurrence[]): FirstOccurrence[] {
  const lowestValue = Math.min(
    ...occurrences.map(({ point }) => getMeterInterval(point) ?? Infinity),
  );
  return occurrences.filter(({ point }) => getMeterInterval(point) === lowestValue);
}

function planFirstService(items: readonly FirstOccurrence[], texts: ScheduleTexts): PlannedJob[] {
  const [firstItem] = items;
  if (firstItem === undefined) return [];
  const monthLimits = items.flatMap(({ point }) => point.monthInterval ?? []);
  return [
    {
      ...firstItem.point,
      monthInterval: monthLimits.length > 0 ? Math.min(...monthLimits) : null,
      key: 'first_service',
      name: texts.getFoldedJobName('firstService'),
      note: listJobsInNote(items.map(({ job }) => ({ name: job.name }))),
      groupTag: getGroupTag('first_service'),
      occurrence: 'early',
    },
  ];
}

/** Returns the first service, other early first occurrences, and the jobs that occur only once. */
export function planOneTimeJobs(
  jobs: readonly TemplateJob[],
  bike: MeterSetup,
  texts: ScheduleTexts,
): PlannedJob[] {
  const occurrences = jobs
    .map((job) => ({
      job,
      point: resolveFirstOccurrence(job, bike),
      intervals: resolveIntervals(job, bike),
    }))
    .filter(({ point, intervals }) => isEarly(point, intervals));
  const firstServiceItems = findFirstServiceItems(
    occurrences.filter(({ intervals }) => hasInterval(intervals)),
  );
  const otherJobs = occurrences
    .filter((occurrence) => !firstServiceItems.includes(occurrence))
    .map(({ job, point, intervals }): PlannedJob => {
      const common = { ...point, note: job.note ?? '', groupTag: getGroupTag(job.key) };
      return hasInterval(intervals)
        ? {
            ...common,
            key: `${job.key}_first`,
            name: texts.getFirstTimeName(job.name),
            occurrence: 'early',
          }
        : { ...common, key: job.key, name: job.name, occurrence: 'once' };
    });
  return [...planFirstService(firstServiceItems, texts), ...otherJobs];
}
