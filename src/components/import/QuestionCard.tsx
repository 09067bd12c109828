import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import type { ImportQuestion } from '@/domain/import/settings';
import { useSettingChoices } from '@/hooks/import/useSettingChoices';

import type { Review } from './types';

const ICONS = {
  columns: 'view-column',
  vehicle: 'two-wheeler',
  dateOrder: 'event',
  decimalSeparator: 'pin',
} as const;

/** More distinct names than this mean a wrong column, not more vehicles. */
const MAX_OPTION_COUNT = 50;

interface QuestionCardProps {
  review: Review;
  question: ImportQuestion;
  onEditColumns(): void;
}

/** Asks what the file leaves open, where a guess could save wrong records. */
export function QuestionCard({ review, question, onEditColumns }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = review.plan;
  const choices = useSettingChoices(settings);
  const example = question === 'dateOrder' ? settings.ambiguousDate : settings.ambiguousNumber;

  return (
    <EmptyState
      isCompact
      icon={ICONS[question]}
      title={t(`importing.question.${question}.title`, { example: example ?? '' })}
      message={t(`importing.question.${question}.message`)}
    >
      {question !== 'columns' && (
        <CardList>
          {choices[question].slice(0, MAX_OPTION_COUNT).map((option) => (
            <ListRow
              key={option.value}
              title={option.description ?? option.label}
              subtitle={option.description && option.label}
              onPress={() => review.onCorrect(option.correction)}
            />
          ))}
        </CardList>
      )}
      <Button
        variant={question === 'columns' ? 'primary' : 'text'}
        label={t('importing.question.columns.action')}
        onPress={onEditColumns}
      />
    </EmptyState>
  );
}
