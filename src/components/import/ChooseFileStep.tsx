import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { getBikeName } from '@/domain/bikes';
import type { SourceTable } from '@/domain/import/types';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useImportFile } from '@/hooks/import/useImportFile';
import type { Bike } from '@/types/records';

import { PastImports } from './PastImports';

const OTHER_APPS = ['lubeLogger', 'fuelly', 'fuelio', 'drivvo', 'aCar'] as const;

interface ChooseFileStepProps {
  bike: Bike;
  onRead(table: SourceTable): void;
  onUndo(importId: string): void;
}

export function ChooseFileStep({ bike, onRead, onUndo }: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { chooseFile, isReading, problem } = useImportFile(onRead);
  const limits = {
    megabyteCount: LIMITS.importByteCount / 2 ** 20,
    rowCount: formatNumber(LIMITS.importRowCount),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('importing.title')} subtitle={getBikeName(bike)} />}
      footer={
        <>
          {problem && (
            <Banner
              icon="error-outline"
              tone="overdue"
              title={t(`importing.fileProblem.${problem}.title`)}
              message={t(`importing.fileProblem.${problem}.message`, limits)}
            />
          )}
          <Button
            icon="folder-open"
            label={t(problem ? 'importing.start.chooseAnother' : 'importing.start.choose')}
            isLoading={isReading}
            onPress={chooseFile}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="upload-file"
        title={t('importing.start.title')}
        message={t('importing.start.message')}
      />
      <PastImports bikeId={bike.id} onUndo={onUndo} />
      <Section title={t('importing.start.sources')} footnote={t('importing.start.privacy')}>
        <CardList>
          <ListRow
            leading={<IconTile name="table-chart" />}
            title={t('importing.format.spreadsheet')}
            subtitle={t('importing.start.spreadsheetHint')}
          />
          <ListRow
            leading={<IconTile name="apps" />}
            title={t('importing.start.otherApps')}
            subtitle={OTHER_APPS.map((format) => t(`importing.format.${format}`)).join(', ')}
          />
          <ListRow
            leading={<IconTile name="two-wheeler" />}
            title={t('importing.format.tappet')}
            subtitle={t('importing.start.tappetHint')}
          />
        </CardList>
      </Section>
    </Screen>
  );
}
