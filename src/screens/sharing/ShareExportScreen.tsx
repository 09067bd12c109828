import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { ExportTile } from '@/components/sharing/ExportTile';
import { NewLinkCard } from '@/components/sharing/NewLinkCard';
import { ShareLinkCard } from '@/components/sharing/ShareLinkCard';
import { Row } from '@/components/Stack';
import { getBikeName } from '@/domain/bikes';
import { sortShareLinks } from '@/domain/sharing/shareLinks';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useRecord } from '@/hooks/data/useRecord';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function ShareExportScreen({ route }: RootScreenProps<'ShareExport'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <ShareExport bike={bike} /> : <MissingRecordScreen />;
}

function ShareExport({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportCsv, isExporting } = useCsvExport(bike.id);
  const links = sortShareLinks(useBikeRecords('shareLinks', bike.id));
  const params = { bikeId: bike.id };

  return (
    <Screen header={<ScreenHeader title={t('sharing.title')} subtitle={getBikeName(bike)} />}>
      <Row gap="md" isWrapping>
        <ExportTile
          icon="picture-as-pdf"
          title={t('sharing.print.title')}
          subtitle={t('sharing.print.subtitle')}
          onPress={() => navigation.navigate('ServiceBook', params)}
        />
        <ExportTile
          icon="table-chart"
          title={t('sharing.csv.title')}
          subtitle={t('sharing.csv.subtitle')}
          isBusy={isExporting}
          onPress={exportCsv}
        />
      </Row>
      <Section title={t('sharing.newLink.title')}>
        <NewLinkCard bikeId={bike.id} />
      </Section>
      {links.length > 0 && (
        <Section title={t('sharing.links.title')}>
          {links.map((link) => (
            <ShareLinkCard key={link.id} link={link} bike={bike} />
          ))}
        </Section>
      )}
      <CardList>
        <ListRow
          leading={<IconTile name="upload-file" />}
          title={t('sharing.import.title')}
          subtitle={t('sharing.import.subtitle')}
          onPress={() => navigation.navigate('ImportHistory', params)}
        />
      </CardList>
    </Screen>
  );
}
