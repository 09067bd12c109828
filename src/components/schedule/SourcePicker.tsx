import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { OptionSheet } from '@/components/OptionSheet';
import type { ScheduleChoices, ScheduleSelection } from '@/domain/schedule/scheduleChoices';
import { useScheduleCatalog } from '@/hooks/schedule/useScheduleCatalog';
import { useTemplateText } from '@/hooks/schedule/useTemplateText';

import { BuildPicker } from './BuildPicker';
import { MarketQuestion } from './MarketQuestion';
import { SourceBanner } from './SourceBanner';
import { TemplateOffers } from './TemplateOffers';

interface SourcePickerProps {
  selection: ScheduleSelection;
  choices: ScheduleChoices;
  onChange(choices: Partial<ScheduleChoices>): void;
}

/** Names the selected schedule and offers the others that could suit the bike. */
export function SourcePicker({ selection, choices, onChange }: SourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getEdition } = useTemplateText();
  const { status } = useScheduleCatalog();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const { matches, options, template } = selection;
  const selectTemplate = (templateId: string | null): void => onChange({ templateId });
  const changeAction = {
    icon: 'swap-horiz',
    label: t('schedule.source.change'),
    onPress: () => setIsBrowsing(true),
  } as const;

  if (template === undefined) {
    return <MarketQuestion templates={matches.exactMatches} onSelect={selectTemplate} />;
  }
  return (
    <>
      {status !== 'ready' && (
        <Banner
          icon="cloud-off"
          tone="due_soon"
          title={t('schedule.source.missing')}
          message={t('schedule.source.missingDetail')}
        />
      )}
      <SourceBanner template={template} action={template ? changeAction : undefined} />
      {!template && options.length > 0 && (
        <TemplateOffers
          matches={matches}
          onSelect={selectTemplate}
          onBrowse={() => setIsBrowsing(true)}
        />
      )}
      {!template && <BuildPicker build={choices.build} onChange={(build) => onChange({ build })} />}
      {isBrowsing && (
        <OptionSheet
          title={t('schedule.source.choose')}
          options={[
            ...options.map((option) => ({
              value: option.id,
              label: getName(option),
              description: getEdition(option),
            })),
            {
              value: null,
              label: t('schedule.source.general'),
              description: t('schedule.source.generalOption'),
            },
          ]}
          value={template?.id ?? null}
          onChange={selectTemplate}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </>
  );
}
