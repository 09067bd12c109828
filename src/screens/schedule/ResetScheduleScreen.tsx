import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { ResetPreview } from '@/components/schedule/ResetPreview';
import { SourcePicker } from '@/components/schedule/SourcePicker';
import { StartingPointPicker } from '@/components/schedule/StartingPointPicker';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeName } from '@/domain/bikes';
import { useRecord } from '@/hooks/data/useRecord';
import { useScheduleReset } from '@/hooks/schedule/useScheduleReset';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function ResetScheduleScreen({ route }: RootScreenProps<'ResetSchedule'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <ResetSchedule bike={bike} /> : <MissingRecordScreen />;
}

function ResetSchedule({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const { choices, selection, reset, isUsed, isSaving, changeChoices, save } =
    useScheduleReset(bike);
  const hasSchedule = selection.template !== undefined;
  const title = t('schedule.reset.title');

  return (
    <Screen
      header={<ScreenHeader exitIcon="close" title={title} subtitle={getBikeName(bike)} />}
      footer={
        hasSchedule && (
          <Button label={t('schedule.reset.action')} isLoading={isSaving} onPress={save} />
        )
      }
    >
      <Banner icon="check-circle" tone="ok" title={t('schedule.reset.promise')} />
      <SourcePicker selection={selection} choices={choices} onChange={changeChoices} />
      {hasSchedule && isUsed && reset.addedJobs.length > 0 && (
        <StartingPointPicker
          title={t('schedule.startingPoint.newJobsTitle')}
          value={choices.startingPoint}
          onChange={(startingPoint) => changeChoices({ startingPoint })}
        />
      )}
      {hasSchedule && <ResetPreview bike={bike} reset={reset} />}
    </Screen>
  );
}
