import { randomUUID } from 'node:crypto';

import {
  buildAppointmentRequest,
  buildBike,
  buildJob,
  buildOdometerReading,
  buildShop,
} from './builders';

/** A bike with one overdue and one OK job, and a shop with an address of its own. */
export function buildShopGarage({
  shop: shopValues = {},
  appointment: appointmentValues = null,
} = {}) {
  const bike = buildBike({ nickname: 'Daily' });
  const email = `service-${randomUUID().slice(0, 8)}@ridgeroad.example`;
  const shop = buildShop({ email, phone: '(555) 010-0142', ...shopValues });
  const jobs = [
    buildJob({ bikeId: bike.id, name: 'Brake fluid', monthInterval: 1 }),
    buildJob({ bikeId: bike.id, name: 'Engine oil' }),
  ];
  const appointment = buildAppointmentRequest({
    bikeId: bike.id,
    shopId: shop.id,
    jobIds: [jobs[0].id],
    preferredDates: ['2026-06-20'],
    ...appointmentValues,
  });
  const changes = {
    bikes: [bike],
    shops: [shop],
    jobs,
    odometerReadings: [buildOdometerReading({ bikeId: bike.id })],
    appointmentRequests: appointmentValues ? [appointment] : [],
  };
  return { bike, shop, appointment, changes };
}

export const CONFIRMED = {
  scheduledAt: '2026-06-20T13:30:00.000Z',
  confirmedAt: '2026-06-01T10:00:00.000Z',
};
