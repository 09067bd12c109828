import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { CalendarEvent } from '@/services/calendar/calendarEvent';
import { shareCalendarFile } from '@/services/calendar/calendarFile';
import { createDeviceEvent } from '@/services/calendar/deviceCalendar';

import type { AppointmentDetails } from './useAppointmentDetails';

interface AppointmentCalendar {
  isAdding: boolean;
  /** Writes the event to the device's calendar, or offers a file where that is not allowed. */
  addToCalendar(): void;
  saveCalendarFile(): void;
}

export function useAppointmentCalendar(
  { appointment, bike, shop, shopName, jobNames }: AppointmentDetails,
  scheduledAt: string,
): AppointmentCalendar {
  const { t } = useTranslation();
  const { showError } = useToast();
  const saveChanges = useSaveChanges();

  const event: CalendarEvent = {
    uid: appointment.id,
    title: t('appointments.calendar.eventTitle', { bike: getBikeName(bike), shop: shopName }),
    location: shopName,
    notes: [...jobNames, appointment.message, shop?.phone].filter(Boolean).join('\n'),
    startDate: new Date(scheduledAt),
    endDate: addHours(scheduledAt, 1),
  };

  async function addEvent(): Promise<void> {
    const deviceEvent = await createDeviceEvent(event);
    if (!deviceEvent) return shareCalendarFile(event);
    const record = { ...appointment, calendarEventId: deviceEvent.id };
    await saveChanges([{ entity: 'appointmentRequests', record }]);
  }

  const reportFailure = () => showError(t('appointments.calendar.failure'));
  const [addToCalendar, isAdding] = useSingleRun(() => addEvent().catch(reportFailure));
  const [saveCalendarFile] = useSingleRun(() => shareCalendarFile(event).catch(reportFailure));
  return { isAdding, addToCalendar, saveCalendarFile };
}
