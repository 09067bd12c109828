import type { Money, RepairItem, Schemas, ServiceLog } from '@/types/records';

import { sumByCurrency } from './money';

export type RepairStatus = Schemas['RepairStatus'];

export const REPAIR_STATUSES = ['planned', 'estimated', 'done', 'cancelled'] as const;

export interface RepairGroup {
  status: RepairStatus;
  repairs: RepairItem[];
}

export function isOpenRepair({ status }: Pick<RepairItem, 'status'>): boolean {
  return status === 'planned' || status === 'estimated';
}

function getSortKey({ completedDate, createdAt }: RepairItem): string {
  return `${completedDate ?? ''} ${createdAt}`;
}

/** Returns the statuses that have items, in workflow order, each with its newest item first. */
export function groupRepairsByStatus(repairs: readonly RepairItem[]): RepairGroup[] {
  const sortedRepairs = [...repairs].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? 1 : -1,
  );
  return REPAIR_STATUSES.map((status) => ({
    status,
    repairs: sortedRepairs.filter((repair) => repair.status === status),
  })).filter((group) => group.repairs.length > 0);
}

export function sumOpenEstimates(repairs: readonly RepairItem[]): Money[] {
  return sumByCurrency(
    repairs
      .filter(isOpenRepair)
      .flatMap(({ estimate, currency }) =>
        estimate === null ? [] : { amount: estimate, currency },
      ),
  );
}

/** The cost of a logged repair is its log's, which is the one that totals count. */
export function getRepairCost(repair: RepairItem, log: ServiceLog | undefined): Money | null {
  const amount = log ? log.cost : repair.actualCost;
  return amount === null ? null : { amount, currency: (log ?? repair).currency };
}
