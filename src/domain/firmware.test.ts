import { findAvailableUpdate } from './firmware';

const IMAGES = [
  { target: 'gateway', version: '1.9.0' },
  { target: 'gateway', version: '1.10.0' },
  { target: 'module', version: '9.0.0' },
];

test.each([
  ['1.8.0', '1.10.0'],
  ['v1.9', '1.10.0'],
  ['1.10', undefined],
  ['2.0.0', undefined],
])('with gateway version %s, the available update is %s', (gatewayFw, expectedVersion) => {
  expect(findAvailableUpdate(IMAGES, { gatewayFw }, 'gateway')?.version).toBe(expectedVersion);
});
