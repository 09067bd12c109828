import { buildAppointmentRequest } from '@test/builders';

import { getAppointmentStatus, listUpcomingAppointments } from './appointments';

const TODAY = '2026-06-12';

function buildConfirmed(localTime) {
  const scheduledAt = new Date(localTime).toISOString();
  return buildAppointmentRequest({ scheduledAt, confirmedAt: '2026-06-01T10:00:00.000Z' });
}

test('shows a confirmation that has not synced', () => {
  expect(getAppointmentStatus(buildConfirmed('2026-06-20T09:00'))).toBe('confirmed');
});

test('lists an appointment until the end of its day', () => {
  const today = buildConfirmed('2026-06-12T00:30');
  const yesterday = buildConfirmed('2026-06-11T23:30');

  expect(listUpcomingAppointments([yesterday, today], TODAY)).toEqual([today]);
});

test('lists confirmed appointments by time, before open requests', () => {
  const request = buildAppointmentRequest({ preferredDates: ['2026-06-13'] });
  const later = buildConfirmed('2026-07-01T09:00');
  const sooner = buildConfirmed('2026-06-20T09:00');

  const actual = listUpcomingAppointments([request, later, sooner], TODAY);

  expect(actual).toEqual([sooner, later, request]);
});

test('drops an old request whose preferred dates have passed', () => {
  const request = buildAppointmentRequest({
    updatedAt: '2026-04-01T10:00:00.000Z',
    preferredDates: ['2026-04-10'],
  });

  expect(listUpcomingAppointments([request], TODAY)).toEqual([]);
});
