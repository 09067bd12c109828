import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldRow } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Stack';
import { suggestMakes, suggestModels } from '@/domain/schedule/suggestNames';
import { useFormField } from '@/hooks/forms/useFormField';
import { useScheduleCatalog } from '@/hooks/schedule/useScheduleCatalog';

interface SuggestionsProps {
  names: readonly string[];
  onSelect(name: string): void;
}

function Suggestions({ names, onSelect }: SuggestionsProps): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <Row isWrapping>
      {names.map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </Row>
  );
}

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

interface BikeNameFieldsProps {
  /** The field that shares the year's row. */
  children: ReactNode;
  onYearSubmit?(): void;
}

/** The `make`, `model` and `year` fields. */
export function BikeNameFields({ children, onYearSubmit }: BikeNameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { templates } = useScheduleCatalog();
  const make = useFormField<string>('make');
  const model = useFormField<string>('model');
  const modelRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  // Suggestions outlast a blur, which on the web precedes the click on one of them.
  const [lastFocusedName, setLastFocusedName] = useState(make.value === '' ? 'make' : null);

  return (
    <>
      <Column gap="sm">
        <TextField
          {...NAME_INPUT_PROPS}
          name="make"
          label={t('bikes.make')}
          placeholder={t('bikes.makePlaceholder')}
          onFocus={() => setLastFocusedName('make')}
          onSubmitEditing={() => modelRef.current?.focus()}
        />
        <Suggestions
          names={lastFocusedName === 'make' ? suggestMakes(templates, make.value) : []}
          onSelect={(name) => {
            make.setValue(name);
            setLastFocusedName('model');
            modelRef.current?.focus();
          }}
        />
      </Column>
      <Column gap="sm">
        <TextField
          {...NAME_INPUT_PROPS}
          ref={modelRef}
          name="model"
          label={t('bikes.model')}
          placeholder={t('bikes.modelPlaceholder')}
          onFocus={() => setLastFocusedName('model')}
          onSubmitEditing={() => yearRef.current?.focus()}
        />
        <Suggestions
          names={
            lastFocusedName === 'model' ? suggestModels(templates, make.value, model.value) : []
          }
          onSelect={(name) => {
            model.setValue(name);
            setLastFocusedName('year');
            yearRef.current?.focus();
          }}
        />
      </Column>
      <FieldRow>
        <NumberField
          ref={yearRef}
          name="year"
          label={t('bikes.year')}
          onFocus={() => setLastFocusedName('year')}
          onSubmitEditing={onYearSubmit}
        />
        {children}
      </FieldRow>
    </>
  );
}
