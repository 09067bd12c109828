import { buildServiceLog, buildShop } from '@test/builders';

import { filterPlaces, listTypedPlaces } from './places';

it('lists each typed place once, the latest first', () => {
  const logs = [
    buildServiceLog({ date: '2026-01-01', placeText: 'my garage' }),
    buildServiceLog({ date: '2026-02-01', placeText: 'Track' }),
    buildServiceLog({ date: '2026-03-01', placeText: 'My garage' }),
    buildServiceLog({ date: '2026-04-01', placeText: '' }),
  ];
  expect(listTypedPlaces(logs)).toEqual(['My garage', 'Track']);
});

it('offers a typed place that became a shop only as the shop', () => {
  const shop = buildShop({ name: 'Moto Café' });
  expect(filterPlaces([shop], ['moto cafe', 'Moto club', 'Track'], 'MOTO')).toEqual({
    shops: [shop],
    recentPlaces: ['Moto club'],
  });
});
