import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldLayout } from '@/components/form/FieldLayout';
import { SelectInput } from '@/components/SelectInput';
import { getLogPlace } from '@/domain/history/logText';
import type { Place } from '@/domain/logging/places';
import { useFormField } from '@/hooks/forms/useFormField';

import { PlaceSheet } from './PlaceSheet';

/** Picks the form's `place`: a saved shop, an earlier place or typed text. */
export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { value: place, setValue: setPlace } = useFormField<Place>('place');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('history.place.label');

  return (
    <FieldLayout label={label}>
      <SelectInput
        label={label}
        text={getLogPlace(place)}
        placeholder={t('common.optional')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlaceSheet place={place} onChange={setPlace} onClose={() => setIsOpen(false)} />}
    </FieldLayout>
  );
}
