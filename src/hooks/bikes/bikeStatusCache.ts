import { shallow } from 'zustand/shallow';

import { type BikeStatus, type BikeStatusInputs, getBikeStatus } from '@/domain/bikeStatus';
import type { Bike } from '@/types/records';

const cache = new WeakMap<Bike, { inputs: BikeStatusInputs; status: BikeStatus }>();

/** Shares one result between all screens, so that an edit evaluates only its own bike, once. */
export function getCachedBikeStatus(inputs: BikeStatusInputs): BikeStatus {
  const entry = cache.get(inputs.bike);
  if (entry && shallow(entry.inputs, inputs)) return entry.status;
  const status = getBikeStatus(inputs);
  cache.set(inputs.bike, { inputs, status });
  return status;
}
