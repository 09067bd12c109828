import { haptics } from '@/services/haptics';
import type { Haptics } from '@/types/haptics';

export function useHaptics(): Haptics {
  return haptics;
}
