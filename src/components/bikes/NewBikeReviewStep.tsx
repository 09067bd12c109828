import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { BulkLastDoneSheet } from '@/components/schedule/BulkLastDoneSheet';
import { JobListTitle } from '@/components/schedule/JobListTitle';
import { ProposedJobSheet } from '@/components/schedule/ProposedJobSheet';
import { ScheduleJobRow } from '@/components/schedule/ScheduleJobRow';
import { SourcePicker } from '@/components/schedule/SourcePicker';
import { StartingPointPicker } from '@/components/schedule/StartingPointPicker';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeModelName } from '@/domain/bikes';
import type { ProposedJob } from '@/domain/schedule/startJobs';
import type { ReviewStep } from '@/hooks/bikes/useAddBikeFlow';
import { useNewBikeReview } from '@/hooks/bikes/useNewBikeReview';
import { useJobText } from '@/hooks/jobs/useJobText';

export function NewBikeReviewStep(step: ReviewStep): ReactElement {
  const { t } = useTranslation();
  const { bike } = step.newBike;
  const jobText = useJobText(bike);
  const review = useNewBikeReview(step);
  const { selection, jobs, meters, editJobs, changeChoices } = review;
  const [editedJob, setEditedJob] = useState<ProposedJob | null>(null);
  const [isSettingLastDone, setIsSettingLastDone] = useState(false);
  const hasSchedule = selection.template !== undefined;
  const activeJobs = jobs.filter((job) => job.active);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('schedule.reviewTitle')}
          subtitle={getBikeModelName(bike)}
          onExit={step.returnToForm}
        />
      }
      footer={
        hasSchedule && (
          <Button
            label={t('bikes.addToGarage')}
            isLoading={review.isSaving}
            onPress={review.save}
          />
        )
      }
    >
      <SourcePicker selection={selection} choices={step.state} onChange={changeChoices} />
      {hasSchedule && review.isUsed && (
        <StartingPointPicker
          title={t('schedule.startingPoint.title')}
          value={step.state.startingPoint}
          onChange={(startingPoint) => changeChoices({ startingPoint })}
        />
      )}
      {hasSchedule && (
        <View>
          <JobListTitle
            jobCount={activeJobs.length}
            onSetLastDone={() => setIsSettingLastDone(true)}
          />
          <CardList>
            {jobs.map((job) => (
              <ScheduleJobRow
                key={job.key}
                job={job}
                jobText={jobText}
                lastDone={{
                  date: job.lastDoneDate,
                  distance: job.lastDoneOdometer,
                  hours: job.lastDoneEngineHours,
                }}
                onPress={() => setEditedJob(job)}
                onSwitch={(active) => editJobs([job], { active })}
              />
            ))}
          </CardList>
        </View>
      )}
      {editedJob && (
        <ProposedJobSheet
          bike={bike}
          meters={meters}
          job={editedJob}
          onSubmit={(edit) => editJobs([editedJob], edit)}
          onClose={() => setEditedJob(null)}
        />
      )}
      {isSettingLastDone && (
        <BulkLastDoneSheet
          bike={bike}
          meters={meters}
          jobs={activeJobs
            .filter((job) => job.isRecurring)
            .map(({ key, name }) => ({ id: key, name }))}
          onSubmit={async (keys, lastDone) => {
            editJobs(
              jobs.filter((job) => keys.includes(job.key)),
              lastDone,
            );
            return true;
          }}
          onClose={() => setIsSettingLastDone(false)}
        />
      )}
    </Screen>
  );
}
