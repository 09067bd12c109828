import type { ReactElement } from 'react';

import { NewBikeFormStep } from '@/components/bikes/NewBikeFormStep';
import { NewBikeReviewStep } from '@/components/bikes/NewBikeReviewStep';
import { useAddBikeFlow } from '@/hooks/bikes/useAddBikeFlow';

export function AddBikeScreen(): ReactElement {
  const { review, ...bikeForm } = useAddBikeFlow();
  return review ? <NewBikeReviewStep {...review} /> : <NewBikeFormStep {...bikeForm} />;
}
