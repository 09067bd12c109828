import type { Bike, StorageSession } from '@/types/records';

export type ChecklistKind = 'storage' | 'road';

type BikeTraits = Pick<Bike, 'finalDrive' | 'coolingType' | 'engineType'>;
type ChecklistState = StorageSession['checklistState'];
type BikePredicate = (bike: BikeTraits) => boolean;

const isAnyBike: BikePredicate = () => true;
const isElectric: BikePredicate = (bike) => bike.engineType === 'electric';
const burnsFuel: BikePredicate = (bike) => !isElectric(bike);
const isFourStroke: BikePredicate = (bike) => bike.engineType === 'four_stroke';
const isTwoStroke: BikePredicate = (bike) => bike.engineType === 'two_stroke';
const isLiquidCooled: BikePredicate = (bike) => bike.coolingType === 'liquid';
const hasChain: BikePredicate = (bike) => bike.finalDrive === 'chain';
const hasBelt: BikePredicate = (bike) => bike.finalDrive === 'belt';
const hasGearOil: BikePredicate = (bike) => ['shaft', 'scooter'].includes(bike.finalDrive);

/** Items in working order. The keys are stored in `checklistState`, so they must not change. */
const CHECKLISTS = {
  storage: [
    ['wash', isAnyBike],
    ['stabilizeFuel', isFourStroke],
    ['drainFuel', isTwoStroke],
    ['changeOil', isFourStroke],
    ['fogEngine', isTwoStroke],
    ['testAntifreeze', isLiquidCooled],
    ['lubeChain', hasChain],
    ['cleanBelt', hasBelt],
    ['inspectDriveSeals', hasGearOil],
    ['inflateTires', isAnyBike],
    ['connectMaintainer', burnsFuel],
    ['setStorageCharge', isElectric],
    ['plugExhaust', burnsFuel],
    ['cover', isAnyBike],
  ],
  road: [
    ['uncover', isAnyBike],
    ['unplugExhaust', burnsFuel],
    ['reconnectBattery', burnsFuel],
    ['chargeFully', isElectric],
    ['checkFuel', isFourStroke],
    ['addFreshFuel', isTwoStroke],
    ['checkOil', isFourStroke],
    ['checkTwoStrokeOil', isTwoStroke],
    ['checkCoolant', isLiquidCooled],
    ['checkChain', hasChain],
    ['checkBelt', hasBelt],
    ['checkDriveOil', hasGearOil],
    ['checkTires', isAnyBike],
    ['checkBrakes', isAnyBike],
    ['checkLights', isAnyBike],
    ['checkPapers', isAnyBike],
  ],
} as const;

export type ChecklistItemKey = (typeof CHECKLISTS)[ChecklistKind][number][0];

export interface ChecklistProgress {
  checkedCount: number;
  itemCount: number;
}

export function getChecklistItems(kind: ChecklistKind, bike: BikeTraits): ChecklistItemKey[] {
  return CHECKLISTS[kind].flatMap(([key, appliesTo]) => (appliesTo(bike) ? [key] : []));
}

export function getChecklistProgress(
  items: readonly ChecklistItemKey[],
  state: ChecklistState,
): ChecklistProgress {
  return { checkedCount: items.filter((key) => state[key]).length, itemCount: items.length };
}
