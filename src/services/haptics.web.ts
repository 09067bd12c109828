import type { Haptics } from '@/types/haptics';

export const haptics: Haptics = { playSuccess: () => undefined, playSelection: () => undefined };
