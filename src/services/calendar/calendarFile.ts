import { getRandomValues } from 'expo-crypto';
import { createEvent } from 'ics';

import { shareTextFile } from '@/services/files/shareTextFile';

import { ALARM_MINUTES_BEFORE, type CalendarEvent } from './calendarEvent';

/** ics escapes a line feed but not a lone carriage return. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Builds the text of an .ics file. */
export function buildCalendarFile(event: CalendarEvent): string {
  // ics draws a random id even when it is given one, and Hermes has no global `crypto`.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  const { error, value } = createEvent({
    productId: '-//Tappet//Appointments//EN',
    uid: event.uid,
    title: normalizeLineBreaks(event.title),
    location: normalizeLineBreaks(event.location),
    description: normalizeLineBreaks(event.notes),
    start: event.startDate.getTime(),
    end: event.endDate.getTime(),
    alarms: [
      {
        action: 'display',
        description: 'Tappet',
        trigger: { minutes: ALARM_MINUTES_BEFORE, before: true },
      },
    ],
  });
  if (!value) throw new Error('ics could not build the event.', { cause: error });
  return value;
}

export function shareCalendarFile(event: CalendarEvent): Promise<void> {
  const content = buildCalendarFile(event);
  return shareTextFile({ fileName: `${event.title}.ics`, mimeType: 'text/calendar', content });
}
