import { useMemo } from 'react';

import { comparePositions } from '@/domain/odometer';
import { useRecords } from '@/hooks/data/useRecords';
import type { Bike, ServiceLog } from '@/types/records';

export interface ShopService {
  id: string;
  log: ServiceLog;
  bike: Bike;
}

/** The services of all bikes at one shop, newest first. */
export function useShopServices(shopId: string): ShopService[] {
  const logs = useRecords('serviceLogs');
  const bikes = useRecords('bikes');
  return useMemo(() => {
    const bikesById = new Map(bikes.map((bike) => [bike.id, bike]));
    return logs
      .filter((log) => log.shopId === shopId)
      .sort((first, second) => comparePositions(second, first))
      .flatMap((log) => {
        const bike = bikesById.get(log.bikeId);
        return bike ? { id: log.id, log, bike } : [];
      });
  }, [logs, bikes, shopId]);
}
