import type { IconName } from '@/components/Icon';
import type { SyncState } from '@/hooks/common/useSyncSummary';
import type { Tone } from '@/theme/colors';

export const SYNC_APPEARANCE: Record<SyncState, { icon: IconName; tone: Tone }> = {
  rejected: { icon: 'sync-problem', tone: 'overdue' },
  offline: { icon: 'cloud-off', tone: 'neutral' },
  failed: { icon: 'sync-problem', tone: 'due_soon' },
  pending: { icon: 'cloud-upload', tone: 'primary' },
  synced: { icon: 'cloud-done', tone: 'ok' },
};
