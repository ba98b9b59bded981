import { Platform } from 'react-native';
import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';

import { createTransportFixture } from '@dev/doubles/transportFixture';

const DEVICE = { id: 'module-1', name: 'Cached name', localName: 'PM-1 4F2A', rssi: -48 };

let fixture;

async function startScan() {
  const advertisements = [];
  const failures = [];
  const stopScan = fixture.transport.startScan('service-uuid', {
    onAdvertisement: (advertisement) => advertisements.push(advertisement),
    onFailure: (failure) => failures.push(failure),
  });
  await jest.advanceTimersByTimeAsync(10);
  return { advertisements, failures, stopScan };
}

async function startFiveScans() {
  for (let index = 0; index < 5; index += 1) await startScan();
}

beforeEach(() => {
  fixture = createTransportFixture();
});

test('scans for the service in low latency mode', async () => {
  await startScan();

  expect(fixture.scan.activeScans).toMatchObject([
    { serviceUuids: ['service-uuid'], options: { scanMode: ScanMode.LowLatency } },
  ]);
});

test.each([
  ['prefers localName to the cached name', {}, { name: 'PM-1 4F2A', rssi: -48 }],
  ['uses the cached name without localName', { localName: null }, { name: 'Cached name' }],
  ['reports a missing name as null', { localName: null, name: null }, { name: null }],
  ['reports a missing RSSI as null', { rssi: null }, { rssi: null }],
  ['reports the reserved RSSI 127 as null', { rssi: 127 }, { rssi: null }],
])('%s', async (_title, deviceFields, expectedFields) => {
  const { advertisements } = await startScan();

  fixture.scan.emitAdvertisement({ ...DEVICE, ...deviceFields });

  expect(advertisements).toMatchObject([{ id: 'module-1', ...expectedFields }]);
});

test('does not return to the cached name after a localName', async () => {
  const { advertisements } = await startScan();
  fixture.scan.emitAdvertisement(DEVICE);

  fixture.scan.emitAdvertisement({ ...DEVICE, localName: null });

  expect(advertisements[1].name).toBe('PM-1 4F2A');
});

test('reports every RSSI update of a device', async () => {
  const { advertisements } = await startScan();

  fixture.scan.emitAdvertisement(DEVICE);
  fixture.scan.emitAdvertisement({ ...DEVICE, rssi: -70 });

  expect(advertisements.map(({ rssi }) => rssi)).toEqual([-48, -70]);
});

test('a second scan leaks no native scan', async () => {
  await startScan();
  const { stopScan } = await startScan();

  stopScan();

  expect(fixture.scan.activeScans).toHaveLength(0);
});

test('stopping a replaced scan leaves the new scan running', async () => {
  const replacedScan = await startScan();
  await startScan();

  replacedScan.stopScan();

  expect(fixture.scan.activeScans).toHaveLength(1);
});

test.each([
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
  [BleErrorCode.ScanStartFailed, 'scanFailed'],
  [BleErrorCode.BluetoothUnauthorized, 'scanFailed'],
])('reports the listener error %i as %s', async (errorCode, expectedFailure) => {
  const { failures } = await startScan();

  fixture.scan.failScans(errorCode);

  expect(failures).toEqual([expectedFailure]);
});

test('stops the native scan after an error', async () => {
  await startScan();

  fixture.scan.failScans(BleErrorCode.ScanStartFailed);

  expect(fixture.scan.activeScans).toHaveLength(0);
});

test('reports a rejected start as scanFailed', async () => {
  fixture.system.errorCodes.startScan = [BleErrorCode.UnknownError];

  const { failures } = await startScan();

  expect(failures).toEqual(['scanFailed']);
});

test('reports no failure when Bluetooth is switched off', async () => {
  const { failures } = await startScan();

  fixture.setAdapterState(State.PoweredOff);

  expect(failures).toEqual([]);
});

test('the sixth start in 30 s is immediate only on iOS', async () => {
  await startFiveScans();

  await startScan();

  const startCalls = fixture.system.calls.filter((call) => call === 'startScan');
  expect(startCalls).toHaveLength(Platform.select({ ios: 6, android: 5 }));
});

test('the sixth scan in 30 s runs once the window has passed', async () => {
  await startFiveScans();
  const { advertisements } = await startScan();

  await jest.advanceTimersByTimeAsync(31_000);
  fixture.scan.emitAdvertisement(DEVICE);

  expect(advertisements).toHaveLength(1);
});

test('a delayed scan does not start after it was stopped', async () => {
  await startFiveScans();
  const { stopScan } = await startScan();

  stopScan();
  await jest.runAllTimersAsync();

  expect(fixture.scan.activeScans).toHaveLength(0);
});
