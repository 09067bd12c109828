export interface CalendarEvent {
  /** Stable, so that importing a file twice updates one event. */
  uid: string;
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

/** The id of the new event, or null when the device offers no calendar to write to. */
export type CreateDeviceEvent = (event: CalendarEvent) => Promise<{ id: string } | null>;

export const ALARM_MINUTES_BEFORE = 60;
