import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import type { ScheduleTemplate } from '@/domain/schedule/types';
import { useTemplateText } from '@/hooks/schedule/useTemplateText';

interface MarketQuestionProps {
  templates: readonly ScheduleTemplate[];
  onSelect(templateId: string | null): void;
}

export function MarketQuestion({ templates, onSelect }: MarketQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { getMarket } = useTemplateText();
  return (
    <Column gap="xs">
      <EmptyState
        isCompact
        icon="public"
        title={t('schedule.source.marketQuestion')}
        message={t('schedule.source.marketReason')}
      />

      <CardList>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            leading={<IconTile name="menu-book" />}
            title={getMarket(template)}
            subtitle={template.sourceTitle}
            onPress={() => onSelect(template.id)}
          />
        ))}
        <ListRow
          leading={<IconTile name="checklist" />}
          title={t('schedule.source.general')}
          subtitle={t('schedule.source.generalOption')}
          onPress={() => onSelect(null)}
        />
      </CardList>
    </Column>
  );
}
