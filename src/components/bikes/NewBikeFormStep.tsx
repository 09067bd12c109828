import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { CardList } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormScreen } from '@/components/form/FormScreen';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { tracksDistance } from '@/domain/bikes';
import type { NewBikeForm } from '@/hooks/bikes/useNewBikeForm';

import {
  FirstReadingField,
  MeterTypeField,
  NicknameField,
  PurchaseDateField,
  UnitField,
} from './BikeFields';
import { BikeNameFields } from './BikeNameFields';
import { ScheduleHint } from './ScheduleHint';

export function NewBikeFormStep({ form, meterType }: NewBikeForm): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const [isExpanded, setIsExpanded] = useState(
    values.nickname !== '' || values.purchaseDate !== '' || values.meterType !== null,
  );
  const readingRef = useRef<TextInput>(null);
  const hasOdometer = tracksDistance({ meterType });

  return (
    <FormScreen form={form} title={t('bikes.addTitle')} submitLabel={t('bikes.next')}>
      <BikeNameFields onYearSubmit={() => readingRef.current?.focus()}>
        <FirstReadingField
          ref={readingRef}
          meter={hasOdometer ? 'distance' : 'hours'}
          onSubmitEditing={form.submitForm}
        />
      </BikeNameFields>
      {hasOdometer && <UnitField />}
      <ScheduleHint values={values} meterType={meterType} />
      {isExpanded ? (
        <>
          <FieldRow>
            <NicknameField />
            <PurchaseDateField />
          </FieldRow>
          <MeterTypeField value={meterType} />
          {meterType === 'both' && <FirstReadingField meter="hours" />}
        </>
      ) : (
        <CardList>
          <ListRow
            title={t('bikes.moreDetails')}
            subtitle={t('bikes.moreDetailsSummary')}
            trailing={<Icon name="expand-more" />}
            aria-expanded={false}
            onPress={() => setIsExpanded(true)}
          />
        </CardList>
      )}
    </FormScreen>
  );
}
