import type { ServiceLog, Shop } from '@/types/records';

import { comparePositions } from '../odometer';
import { foldText } from '../text';

const MAXIMUM_RECENT_COUNT = 5;

export interface PlaceOptions {
  shops: Shop[];
  /** Typed places of earlier logs, the latest first. */
  recentPlaces: string[];
}

function toPlaceKey(name: string): string {
  return foldText(name.trim());
}

export function findShopByName(shops: readonly Shop[], name: string): Shop | undefined {
  return shops.find((shop) => toPlaceKey(shop.name) === toPlaceKey(name));
}

/** Returns each distinct typed place of `logs`, the latest first. */
export function listTypedPlaces(logs: readonly ServiceLog[]): string[] {
  const latestLogs = new Map<string, ServiceLog>();
  for (const log of logs) {
    const key = log.placeText.toLowerCase();
    const latestLog = latestLogs.get(key);
    if (key !== '' && (!latestLog || comparePositions(log, latestLog) > 0)) {
      latestLogs.set(key, log);
    }
  }
  return [...latestLogs.values()]
    .sort((first, second) => comparePositions(second, first))
    .map((log) => log.placeText);
}

export function filterPlaces(
  shops: readonly Shop[],
  typedPlaces: readonly string[],
  query: string,
): PlaceOptions {
  const matchesQuery = (name: string) => toPlaceKey(name).includes(toPlaceKey(query));
  return {
    shops: shops
      .filter((shop) => matchesQuery(shop.name))
      .sort((first, second) => first.name.localeCompare(second.name)),
    recentPlaces: typedPlaces
      .filter((place) => matchesQuery(place) && !findShopByName(shops, place))
      .slice(0, MAXIMUM_RECENT_COUNT),
  };
}

export interface Place extends Pick<ServiceLog, 'shopId' | 'shopName' | 'placeText'> {
  /** The shop is created in the same save as the log. */
  isNewShop: boolean;
}

export function toTypedPlace(placeText: string): Place {
  return { shopId: null, shopName: '', placeText, isNewShop: false };
}

export function toShopPlace(shop: Pick<Shop, 'id' | 'name'>, isNewShop = false): Place {
  return { shopId: shop.id, shopName: shop.name, placeText: '', isNewShop };
}
