export interface LinkProfile {
  /** The time between connection events. */
  intervalMs: number;
  mtu: number;
  /** The capacity of one connection event in each direction. */
  bytesPerEvent: number;
}

export const LINK_PROFILES = {
  ble40: { intervalMs: 30, mtu: 23, bytesPerEvent: 80 },
  ipad: { intervalMs: 15, mtu: 185, bytesPerEvent: 182 },
  ble42: { intervalMs: 15, mtu: 247, bytesPerEvent: 976 },
} satisfies Record<string, LinkProfile>;
