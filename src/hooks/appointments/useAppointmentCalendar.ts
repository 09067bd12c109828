import { addHours } from 'date-fns/addHours';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { CalendarEvent } from '@/services/calendar/calendarEvent';
import { shareCalendarFile } from '@/services/calendar/calendarFile';
import { createDeviceEvent } from '@/services/calendar/deviceCalendar';

import type { AppointmentDetails } from './useAppointmentDetails';

interface AppointmentCalendar {
  isAdding: boolean;
  /** Writes the event to the device's calendar, or offers a file where that is not allowed. */
  addToCalendar(): Promise<void>;
  saveCalendarFile(): Promise<void>;
}

export function useAppointmentCalendar(
  { appointment, bike, shop, shopName, jobNames }: AppointmentDetails,
  scheduledAt: string,
): AppointmentCalendar {
  const { t } = useTranslation();
  const { showError } = useToast();
  const saveChanges = useSaveChanges();
  const [isAdding, setIsAdding] = useState(false);
  // The state alone would let a double tap create two events.
  const isAddingRef = useRef(false);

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

  async function runOnce(action: () => Promise<void>): Promise<void> {
    if (isAddingRef.current) return;
    isAddingRef.current = true;
    setIsAdding(true);
    try {
      await action();
    } catch {
      showError(t('appointments.calendar.failure'));
    }
    isAddingRef.current = false;
    setIsAdding(false);
  }

  return {
    isAdding,
    addToCalendar: () => runOnce(addEvent),
    saveCalendarFile: () => runOnce(() => shareCalendarFile(event)),
  };
}
