import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { CurrencySheet } from '@/components/CurrencySheet';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { listColumns } from '@/domain/import/columns';
import { truncateText } from '@/domain/import/text';
import { useImportText } from '@/hooks/import/useImportText';
import { type ChoiceName, useSettingChoices } from '@/hooks/import/useSettingChoices';

import type { Review } from './types';

const MAX_COLUMN_LIST_LENGTH = 80;

interface SettingsSectionProps {
  review: Review;
  onEditColumns(): void;
}

/** Lists only the settings that affect this file. */
export function SettingsSection({ review, onEditColumns }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { getColumnName } = useImportText();
  const { table, corrections, onCorrect } = review;
  const { settings } = review.plan;
  const choices = useSettingChoices(settings);
  // An app's export has internal columns that the rider would not recognize.
  const columns = useMemo(
    () => (table.format === 'spreadsheet' ? listColumns(table) : []),
    [table],
  );
  const [openSheet, setOpenSheet] = useState<ChoiceName | 'currency' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const unusedNames = columns
    .filter(({ columnIndex }) => !Object.values(settings.mapping).includes(columnIndex))
    .filter(({ columnIndex }) => !settings.checklist.has(columnIndex))
    .map(({ columnIndex }) => getColumnName(table.headers, columnIndex));
  const names = truncateText(unusedNames.join(', '), MAX_COLUMN_LIST_LENGTH);
  const assumedText = t('importing.settings.assumed');

  function renderChoiceRow(name: ChoiceName, subtitle?: string): ReactElement {
    return (
      <ListRow
        title={t(`importing.settings.${name}`)}
        subtitle={subtitle}
        value={choices[name].find(({ value }) => value === settings[name])?.label}
        onPress={() => setOpenSheet(name)}
      />
    );
  }

  function applyChoice(name: ChoiceName, chosenValue: string): void {
    onCorrect(choices[name].find(({ value }) => value === chosenValue)?.correction ?? {});
  }

  return (
    <Section title={t('importing.settings.title')}>
      <CardList>
        {settings.vehicles.length > 1 && renderChoiceRow('vehicle')}
        {settings.mapping.odometer !== undefined &&
          renderChoiceRow(
            'unit',
            (corrections.unit ?? settings.fileUnit) ? undefined : assumedText,
          )}
        {settings.mapping.cost !== undefined && (
          <ListRow
            title={t('importing.settings.currency')}
            subtitle={(corrections.currency ?? settings.fileCurrency) ? undefined : assumedText}
            value={settings.currency}
            onPress={() => setOpenSheet('currency')}
          />
        )}
        {settings.ambiguousDate !== null && renderChoiceRow('dateOrder')}
        {settings.ambiguousNumber !== null && renderChoiceRow('decimalSeparator')}
        <ListRow
          title={t('importing.settings.columns')}
          subtitle={names && t('importing.settings.unusedColumns', { names })}
          onPress={onEditColumns}
        />
      </CardList>
      {openSheet === 'currency' && (
        <CurrencySheet
          value={settings.currency}
          onChange={(currency) => onCorrect({ currency })}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'currency' && (
        <OptionSheet
          title={t(`importing.settings.${openSheet}`)}
          options={choices[openSheet]}
          value={settings[openSheet]}
          onChange={(value) => applyChoice(openSheet, value)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
