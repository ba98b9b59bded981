import { BleErrorCode, State } from 'react-native-ble-plx';

import { createTransportFixture } from '@dev/doubles/transportFixture';

let fixture;
let reportedStates;

function watchAdapterState() {
  return fixture.transport.watchAdapterState((state) => reportedStates.push(state));
}

beforeEach(() => {
  fixture = createTransportFixture();
  reportedStates = [];
});

test.each([
  [State.Unknown, 'unknown'],
  [State.Resetting, 'unknown'],
  [State.Unsupported, 'unsupported'],
  [State.Unauthorized, 'unauthorized'],
  [State.PoweredOff, 'off'],
  [State.PoweredOn, 'on'],
])('reports the initial state %s as %s', async (nativeState, expectedState) => {
  fixture.system.adapterState = nativeState;

  watchAdapterState();
  await jest.runAllTimersAsync();

  expect(reportedStates).toEqual([expectedState]);
});

test('reports a change of state', async () => {
  watchAdapterState();
  await jest.runAllTimersAsync();

  fixture.setAdapterState(State.PoweredOff);

  expect(reportedStates).toEqual(['on', 'off']);
});

test('discards an initial state that arrives after a newer change', async () => {
  fixture.system.adapterState = State.Unknown;
  watchAdapterState();

  fixture.setAdapterState(State.PoweredOn);
  await jest.runAllTimersAsync();

  expect(reportedStates).toEqual(['on']);
});

test('reports unknown when reading the initial state fails', async () => {
  fixture.system.errorCodes.state = [BleErrorCode.UnknownError];

  watchAdapterState();
  await jest.runAllTimersAsync();

  expect(reportedStates).toEqual(['unknown']);
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = watchAdapterState();

  unsubscribe();
  fixture.setAdapterState(State.PoweredOff);
  await jest.runAllTimersAsync();

  expect(reportedStates).toEqual([]);
});
