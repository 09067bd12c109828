import { isRunningInExpoGo } from 'expo';
import {
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { ALARM_MINUTES_BEFORE, type CreateDeviceEvent } from './calendarEvent';

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

export const createDeviceEvent: CreateDeviceEvent = async ({ uid, ...details }) => {
  // Expo Go does not include the calendar module.
  if (isRunningInExpoGo()) return null;
  const isWriteOnly = true;
  const { granted } = await requestCalendarPermissions(isWriteOnly);
  const calendar = granted ? await findWritableCalendar() : undefined;
  if (!calendar) return null;
  const alarms = [{ relativeOffset: -ALARM_MINUTES_BEFORE }];
  const event = await calendar.createEvent({ ...details, alarms });
  // With write-only access, iOS may withhold the event's id.
  return { id: event.id || uid };
};
