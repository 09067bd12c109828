import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { HistoryView } from '@/components/sharing/HistoryView';
import { Row } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useRecord } from '@/hooks/data/useRecord';
import { useHistoryPrinting } from '@/hooks/sharing/useHistoryPrinting';
import { useLocalHistory } from '@/hooks/sharing/useLocalHistory';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function ServiceBookScreen({ route }: RootScreenProps<'ServiceBook'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <ServiceBook bike={bike} /> : <MissingRecordScreen />;
}

function ServiceBook({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [hideCosts, setHideCosts] = useState(true);
  const history = useLocalHistory(bike, hideCosts);
  const { printHistory, isPrinting, sharePdf, isSharingPdf } = useHistoryPrinting(history);

  return (
    <HistoryView
      history={history}
      subtitle={t('sharing.book.title')}
      onBack={goBack}
      options={
        <CardList>
          <SwitchRow
            title={t('sharing.hideCosts')}
            subtitle={t('sharing.book.privacy')}
            isOn={hideCosts}
            onChange={setHideCosts}
          />
        </CardList>
      }
      footer={
        <Row isWrapping>
          <Button
            variant={sharePdf ? 'secondary' : 'primary'}
            icon="print"
            label={t(sharePdf ? 'sharing.book.print' : 'sharing.book.printOrSave')}
            isLoading={isPrinting}
            onPress={printHistory}
            style={styles.button}
          />
          {sharePdf && (
            <Button
              icon="picture-as-pdf"
              label={t('sharing.book.sharePdf')}
              isLoading={isSharingPdf}
              onPress={sharePdf}
              style={styles.button}
            />
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
