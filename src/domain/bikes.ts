import type { Bike } from '@/types/records';

export function getBikeModelName(bike: Pick<Bike, 'year' | 'make' | 'model'>): string {
  return `${bike.year} ${bike.make} ${bike.model}`;
}

export function getBikeName(bike: Pick<Bike, 'nickname' | 'model'>): string {
  return bike.nickname || bike.model;
}

export function tracksDistance(bike: Pick<Bike, 'meterType'>): boolean {
  return bike.meterType !== 'hours';
}

export function tracksHours(bike: Pick<Bike, 'meterType'>): boolean {
  return bike.meterType !== 'distance';
}
