import type { IconName } from '@/components/Icon';
import type { AppointmentStatus } from '@/domain/appointments';
import type { Tone } from '@/theme/colors';

export const APPOINTMENT_APPEARANCE: Record<AppointmentStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-calendar', tone: 'neutral' },
  sent: { icon: 'schedule-send', tone: 'primary' },
  failed: { icon: 'error', tone: 'overdue' },
  confirmed: { icon: 'event-available', tone: 'ok' },
};
