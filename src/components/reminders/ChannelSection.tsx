import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import { useUser } from '@/hooks/data/useUser';
import type { ReminderSettings } from '@/hooks/reminders/useReminderSettings';

import { DenialBanner, OfferBanner } from './PermissionBanners';

export function ChannelSection({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { hasRoomForTile } = useTextRoom();
  const { preferences, permission, setPushEnabled, updatePreferences } = settings;
  const isAnyChannelOn = preferences.push || preferences.email;
  return (
    <Section
      title={t('reminders.channels.title')}
      footnote={t(isAnyChannelOn ? 'reminders.channels.footnote' : 'reminders.channels.allOff')}
    >
      <CardList>
        <SwitchRow
          leading={hasRoomForTile && <IconTile name="notifications" size={40} />}
          title={t('reminders.channels.push')}
          subtitle={t(
            permission === 'unsupported'
              ? 'reminders.channels.pushOnWeb'
              : 'reminders.channels.pushOnPhone',
          )}
          isOn={preferences.push}
          onChange={setPushEnabled}
        />
        <SwitchRow
          leading={hasRoomForTile && <IconTile name="mail" size={40} />}
          title={t('reminders.channels.email')}
          isOn={preferences.email}
          onChange={(isOn) => updatePreferences({ email: isOn })}
        >
          <Text variant="detail" tone="neutral" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </SwitchRow>
      </CardList>
      {preferences.push && permission === 'requestable' && <OfferBanner settings={settings} />}
      {preferences.push && permission === 'denied' && <DenialBanner settings={settings} />}
    </Section>
  );
}
