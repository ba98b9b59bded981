import { advanceTime } from '@test/helpers/time';

import { discoverModules } from './moduleDiscovery';

function startDiscovery(...advertisements) {
  const results = [];
  const scanModules = jest.fn(() => jest.fn());
  discoverModules({ scanModules }, (result) => results.push(result));
  const { onAdvertisement } = scanModules.mock.lastCall[0];
  advertisements.forEach(onAdvertisement);
  return { results, onAdvertisement };
}

test('modules keep their order when the signal strength changes', async () => {
  const { results, onAdvertisement } = startDiscovery(
    { id: 'a', name: 'A', rssi: -50 },
    { id: 'b', name: 'B', rssi: -60 },
  );

  onAdvertisement({ id: 'a', name: 'A', rssi: -90 });
  await advanceTime(250);

  expect(results.at(-1).modules.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('an advertisement without a name or signal strength keeps the known ones', async () => {
  const { results, onAdvertisement } = startDiscovery({ id: 'a', name: 'A', rssi: -50 });

  onAdvertisement({ id: 'a', name: null, rssi: null });
  await advanceTime(250);

  expect(results.at(-1).modules).toEqual([{ id: 'a', name: 'A', rssi: -50 }]);
});

test('a module expires after 10 seconds without an advertisement', async () => {
  const { results } = startDiscovery({ id: 'a', name: 'A', rssi: -50 });

  await advanceTime(10_250);

  expect(results.map(({ modules }) => modules.length)).toEqual([0, 1, 0]);
});
