import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { TemplateMatches } from '@/domain/schedule/matchTemplates';
import { useTemplateText } from '@/hooks/schedule/useTemplateText';

interface TemplateOffersProps {
  matches: TemplateMatches;
  onSelect(templateId: string): void;
  onBrowse(): void;
}

/** The manuals that a rider on the general checklist could use instead. */
export function TemplateOffers({ matches, onSelect, onBrowse }: TemplateOffersProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getEdition } = useTemplateText();
  const [familyChart] = matches.familyCharts;
  return (
    <Section title={t('schedule.source.offers')} footnote={t('schedule.source.offersFootnote')}>
      <CardList>
        {[...matches.exactMatches, ...matches.otherYears].map((template) => (
          <ListRow
            key={template.id}
            leading={<IconTile name="menu-book" />}
            title={getName(template)}
            subtitle={getEdition(template)}
            onPress={() => onSelect(template.id)}
          />
        ))}
        {familyChart && (
          <ListRow
            leading={<IconTile name="library-books" />}
            title={t('schedule.source.familyCharts', { make: familyChart.make })}
            subtitle={matches.familyCharts.map(({ model }) => model).join(', ')}
            onPress={onBrowse}
          />
        )}
      </CardList>
    </Section>
  );
}
