import { buildStorageSession } from '@test/builders';

import { getSessionDates } from '../storageStatus';
import { closeSession, withSessionDates } from './sessions';

const session = buildStorageSession({
  startedAt: new Date('2026-03-02T18:30').toISOString(),
  endedAt: new Date('2026-04-10T09:00').toISOString(),
});

test('a session never ends before it starts', () => {
  expect(closeSession(session, new Date('2026-03-01T12:00')).endedAt).toBe(session.startedAt);
});

test('unchanged dates leave a session as it is', () => {
  expect(withSessionDates(session, '2026-03-02', '2026-04-10')).toEqual(session);
});

test('edited dates read back in the local time zone', () => {
  const actual = getSessionDates(withSessionDates(session, '2025-11-01', '2026-03-02'));

  expect(actual).toEqual({ startDate: '2025-11-01', endDate: '2026-03-02' });
});
