import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Footer, ScrollContent } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { usePreferences } from '@/hooks/data/usePreferences';
import type { StorageSessions } from '@/hooks/storage/useStorageSessions';
import type { Bike } from '@/types/records';

import { PastPeriods } from './PastPeriods';

function Feature({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} tone="primary" size={22} />
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

export function OnRoadView({
  bike,
  sessions,
}: {
  bike: Bike;
  sessions: StorageSessions;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { batteryCheckDays } = usePreferences();

  const [startStorage] = useSingleRun(async () => {
    if (await sessions.startStorage()) {
      navigation.navigate('StorageChecklist', { bikeId: bike.id, kind: 'storage' });
    }
  });

  return (
    <>
      <ScrollContent>
        <Card>
          <Column>
            <Row gap="md">
              <IconTile name="ac-unit" size={56} />
              <Column gap="xs" style={styles.text}>
                <Heading variant="heading">{t('storage.intro.title')}</Heading>
                <Text variant="detail" tone="neutral">
                  {t('storage.intro.message')}
                </Text>
              </Column>
            </Row>
            <Column gap="md">
              <Feature icon="checklist" text={t('storage.intro.checklists')} />
              <Feature
                icon="battery-charging-full"
                text={t('storage.intro.battery', { count: batteryCheckDays })}
              />
              <Feature icon="schedule" text={t('storage.intro.time')} />
            </Column>
          </Column>
        </Card>
        <PastPeriods bike={bike} sessions={sessions.pastSessions} />
      </ScrollContent>
      <Footer>
        <Button icon="ac-unit" label={t('storage.start')} onPress={startStorage} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
