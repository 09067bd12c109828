import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CurrencySheet } from '@/components/CurrencySheet';
import { FieldLayout, FieldRow } from '@/components/form/FieldLayout';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectInput } from '@/components/SelectInput';
import { useTheme } from '@/context/ThemeContext';
import { useToast } from '@/hooks/common/useToast';
import { useUnitOptions } from '@/hooks/common/useUnitOptions';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { THEME_PREFERENCES } from '@/theme/colors';
import type { ReminderPrefs } from '@/types/records';

export function DefaultsSection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const saveChanges = useSaveChanges();
  const unitOptions = useUnitOptions();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  function savePreferences(values: Partial<ReminderPrefs>): void {
    void saveChanges([{ entity: 'reminderPrefs', record: { ...preferences, ...values } }]);
  }

  return (
    <Section title={t('settings.defaults')} footnote={t('settings.defaultsNote')}>
      <Card>
        <FieldRow>
          <FieldLayout label={t('settings.unit')}>
            <SegmentedControl
              label={t('settings.unit')}
              options={unitOptions}
              value={preferences.unitDefault}
              onChange={(unitDefault) => savePreferences({ unitDefault })}
            />
          </FieldLayout>
          <FieldLayout label={t('common.currency')}>
            <SelectInput
              label={t('common.currency')}
              text={preferences.currencyDefault}
              onPress={() => setIsPickingCurrency(true)}
            />
          </FieldLayout>
        </FieldRow>
      </Card>
      {isPickingCurrency && (
        <CurrencySheet
          value={preferences.currencyDefault}
          onChange={(currencyDefault) => savePreferences({ currencyDefault })}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </Section>
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useTheme();
  const { showError } = useToast();
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <SegmentedControl
          label={t('settings.theme.label')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={preference}
          onChange={(value) =>
            setPreference(value).catch(() => showError(t('settings.themeFailure')))
          }
        />
      </Card>
    </Section>
  );
}
