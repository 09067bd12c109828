import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { Text } from '@/components/Text';
import { useCreateShareLink } from '@/hooks/sharing/useCreateShareLink';

export function NewLinkCard({ bikeId }: { bikeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hideCosts, setHideCosts] = useState(true);
  const { createLink, isCreating, isBlockedByChanges } = useCreateShareLink(bikeId, hideCosts);

  return (
    <Card>
      <OfflineBanner message={t('sharing.newLink.offline')} />
      <View>
        <Text variant="detail" tone="neutral">
          {t('sharing.newLink.message')}
        </Text>
        <SwitchRow
          title={t('sharing.hideCosts')}
          isOn={hideCosts}
          // The running request has its value already, and the switch must keep showing it.
          onChange={(isOn) => setHideCosts(isCreating ? hideCosts : isOn)}
        />
        <Button
          icon="link"
          label={t('sharing.newLink.create')}
          isLoading={isCreating}
          onPress={createLink}
        />
      </View>
      {isBlockedByChanges && (
        <Banner
          icon="sync-problem"
          tone="overdue"
          title={t('sharing.newLink.unsynced.title')}
          message={t('sharing.newLink.unsynced.message')}
          action={{
            label: t('sharing.newLink.unsynced.action'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
    </Card>
  );
}
