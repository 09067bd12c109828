import type { CreateDeviceEvent } from './calendarEvent';

/** A browser cannot write to a calendar. */
export const createDeviceEvent: CreateDeviceEvent = async () => null;
