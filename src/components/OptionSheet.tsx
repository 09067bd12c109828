import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Divider } from './Card';
import { CheckRow } from './CheckRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText),
  );
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      {options.length >= SEARCHABLE_OPTION_COUNT && (
        <SearchInput label={t('common.search')} value={query} onChange={setQuery} />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        initialNumToRender={SEARCHABLE_OPTION_COUNT}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text tone="neutral">{t('common.noMatches')}</Text>}
        renderItem={({ item }) => (
          <CheckRow
            role="radio"
            title={item.label}
            subtitle={item.description}
            isChecked={item.value === value}
            onChange={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
