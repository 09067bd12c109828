import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DEFAULT_BUILD } from '@/domain/schedule/generalChecklist';
import { pickBuild } from '@/domain/schedule/planSchedule';
import type { JobEdits } from '@/domain/schedule/reviewEdits';
import type { ScheduleChoices } from '@/domain/schedule/scheduleChoices';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useUnloadWarning } from '@/hooks/forms/useUnloadWarning';

import { type NewBike, type NewBikeForm, useNewBikeForm } from './useNewBikeForm';

export interface ReviewState extends ScheduleChoices {
  jobEdits: JobEdits;
}

export interface ReviewStep {
  newBike: NewBike;
  state: ReviewState;
  setState: Dispatch<SetStateAction<ReviewState>>;
  returnToForm(): void;
  finish(): void;
}

const INITIAL_STATE: ReviewState = {
  templateId: undefined,
  build: DEFAULT_BUILD,
  startingPoint: 'today',
  jobEdits: {},
};

/** A change to one of these makes an earlier review's choices and numbers meaningless. */
const SCHEDULE_PROPERTIES = ['make', 'model', 'year', 'unit', 'meterType'] as const;

/** The two steps of Add Bike. `review` is null while the form shows. Both keep their input. */
export function useAddBikeFlow(): NewBikeForm & { review: ReviewStep | null } {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [newBike, setNewBike] = useState<NewBike | null>(null);
  const [isReviewing, setIsReviewing] = useState(false);
  const [state, setState] = useState(INITIAL_STATE);
  // A ref, because finishing navigates before the next render.
  const isFinishedRef = useRef(false);

  const bikeForm = useNewBikeForm(!isReviewing, (submitted) => {
    const isSameSchedule = SCHEDULE_PROPERTIES.every(
      (name) => submitted.bike[name] === newBike?.bike[name],
    );
    if (!isSameSchedule) setState({ ...INITIAL_STATE, build: pickBuild(submitted.bike) });
    Keyboard.dismiss();
    setNewBike(submitted);
    setIsReviewing(true);
  });

  useUnloadWarning(isReviewing);
  usePreventRemove(isReviewing, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setIsReviewing(false);
  });

  function finish(): void {
    isFinishedRef.current = true;
    goBack();
  }

  if (!isReviewing || newBike === null) return { ...bikeForm, review: null };
  const returnToForm = (): void => setIsReviewing(false);
  return { ...bikeForm, review: { newBike, state, setState, returnToForm, finish } };
}
