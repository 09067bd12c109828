import { buildOdometerReading, buildServiceLog } from '@test/builders';

import { buildBikeMeters, buildMeterTimeline, getLastReadingDate } from './odometer';

describe('buildMeterTimeline', () => {
  const replacedReadings = [
    buildOdometerReading({ date: '2026-01-10', odometer: 4000 }),
    buildOdometerReading({ date: '2026-04-01', odometer: 5, odometerOffset: 8995 }),
    buildOdometerReading({ date: '2026-06-12', odometer: 600 }),
  ];

  it('gives the dash value and the total after a replacement', () => {
    const timeline = buildMeterTimeline('distance', replacedReadings, []);

    expect(timeline).toMatchObject({ dashValue: 600, total: 9595 });
  });

  it('gives the final and initial values of a replacement', () => {
    const { replacements } = buildMeterTimeline('distance', replacedReadings, []);

    expect(replacements).toMatchObject([{ date: '2026-04-01', finalValue: 9000, initialValue: 5 }]);
  });

  it('has no values for a meter without records', () => {
    const timeline = buildMeterTimeline('hours', replacedReadings, []);

    expect(timeline).toMatchObject({ dashValue: null, total: null, lastReadingDate: null });
  });

  it('keeps the odometer when a back-dated log has a lower value', () => {
    const log = buildServiceLog({ date: '2025-03-01', odometer: 700 });

    expect(buildMeterTimeline('distance', [buildOdometerReading()], [log]).dashValue).toBe(4000);
  });
});

describe('getLastReadingDate', () => {
  const meters = buildBikeMeters(
    [buildOdometerReading({ date: '2026-02-01' })],
    [
      buildServiceLog({ date: '2026-03-01', odometer: null, engineHours: 7.5 }),
      buildServiceLog({ date: '2026-04-01', odometer: null }),
    ],
  );

  it.each([
    ['distance', '2026-02-01'],
    ['hours', '2026-03-01'],
    ['both', '2026-03-01'],
  ])('counts only the values that meter type %s tracks', (meterType, expected) => {
    expect(getLastReadingDate({ meterType }, meters)).toBe(expected);
  });
});
