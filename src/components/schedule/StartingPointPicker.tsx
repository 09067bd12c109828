import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { StartingPoint } from '@/domain/schedule/startJobs';

const STARTING_POINTS: readonly StartingPoint[] = ['today', 'schedulePoints', 'unknown'];

interface StartingPointPickerProps {
  title: string;
  value: StartingPoint;
  onChange(value: StartingPoint): void;
}

export function StartingPointPicker({
  title,
  value,
  onChange,
}: StartingPointPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = STARTING_POINTS.map((startingPoint) => ({
    value: startingPoint,
    label: t(`schedule.startingPoint.label.${startingPoint}`),
  }));
  return (
    <Section title={title} footnote={t(`schedule.startingPoint.detail.${value}`)}>
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
