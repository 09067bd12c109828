import type { ReactElement } from 'react';

import { useRecords } from '@/hooks/data/useRecords';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

import { DenialBanner, OfferBanner } from './PermissionBanners';

/** Appears on a phone once there is a bike to be reminded of, until notifications work. */
export function NotificationPermissionBanner(): ReactElement | null {
  const hasActiveBike = useRecords('bikes').some((bike) => !bike.archived);
  const settings = useReminderSettings();
  const { permission, preferences, dismissedBanners, dismissBanner } = settings;
  if (!hasActiveBike || permission === null || permission === 'unsupported') return null;
  if (preferences.push && permission === 'granted') return null;

  const kind = preferences.push && permission === 'denied' ? 'denial' : 'offer';
  if (dismissedBanners.includes(kind)) return null;
  const PermissionBanner = kind === 'denial' ? DenialBanner : OfferBanner;
  return <PermissionBanner settings={settings} onDismiss={() => dismissBanner(kind)} />;
}
