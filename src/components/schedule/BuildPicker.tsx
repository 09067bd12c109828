import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { BikeBuild } from '@/domain/schedule/types';

const PARTS = [
  { name: 'finalDrive', values: ['chain', 'belt', 'shaft', 'scooter'] },
  { name: 'coolingType', values: ['liquid', 'air'] },
  { name: 'engineType', values: ['four_stroke', 'two_stroke', 'electric'] },
] as const;

interface BuildPickerProps {
  build: BikeBuild;
  onChange(build: BikeBuild): void;
}

/** The answers that select the jobs of the general checklist. */
export function BuildPicker({ build, onChange }: BuildPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('schedule.build.title')}>
      {PARTS.map(({ name, values }) => (
        <SegmentedControl
          key={name}
          label={t(`schedule.build.${name}`)}
          options={values.map((value) => ({ value, label: t(`schedule.build.${value}`) }))}
          value={build[name]}
          onChange={(value) => onChange({ ...build, [name]: value })}
        />
      ))}
    </Section>
  );
}
