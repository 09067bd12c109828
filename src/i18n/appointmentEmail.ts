import type { TFunction } from 'i18next';

import { getBikeModelName } from '@/domain/bikes';
import { LIMITS } from '@/domain/limits';
import type { AppointmentRequest, Bike } from '@/types/records';

import type { Formatters } from './formatters';

export interface AppointmentEmail {
  subject: string;
  body: string;
}

interface EmailFacts {
  appointment: AppointmentRequest;
  bike: Bike;
  shopName: string;
  jobNames: readonly string[];
  /** The bike's formatted meter values. */
  meterTexts: readonly string[];
}

function formatList(title: string, items: readonly string[]): string {
  return items.length === 0 ? '' : [title, ...items.map((item) => `- ${item}`)].join('\n');
}

/** The rider previews this text, and the server sends it unchanged. */
export function composeAppointmentEmail(
  t: TFunction,
  { formatDate }: Formatters,
  { appointment, bike, shopName, jobNames, meterTexts }: EmailFacts,
): AppointmentEmail {
  const bikeName = getBikeModelName(bike);
  const dates = appointment.preferredDates.map((date) => formatDate(date, 'weekday'));
  const paragraphs = [
    t('appointments.email.greeting', { shop: shopName }),
    meterTexts.length > 0
      ? t('appointments.email.introWithMeters', { bike: bikeName, meters: meterTexts.join(' / ') })
      : t('appointments.email.intro', { bike: bikeName }),
    formatList(t('appointments.email.jobs'), jobNames),
    appointment.message,
    formatList(t('appointments.email.dates'), dates) || t('appointments.email.anyDate'),
    t('appointments.email.closing'),
  ];
  const subject = t('appointments.email.subject', { bike: bikeName });
  return {
    subject: [...subject].slice(0, LIMITS.nameLength).join(''),
    body: paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'),
  };
}
