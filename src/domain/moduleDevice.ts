/** A programming module found by a scan. */
export interface ModuleDevice {
  id: string;
  name: string;
  /** Signal strength in dBm, or null before the system has reported one. */
  rssi: number | null;
}

export interface LastModule {
  id: string;
  name: string;
  lastConnectedAt: string;
}

const SIGNAL_THRESHOLDS_DBM = [-Infinity, -80, -70, -60];
export const MAX_SIGNAL_LEVEL = SIGNAL_THRESHOLDS_DBM.length;

/** Returns 1 (weak) to `MAX_SIGNAL_LEVEL`, or 0 when `rssi` is unknown. */
export function getSignalLevel(rssi: number | null): number {
  if (rssi === null) return 0;
  return SIGNAL_THRESHOLDS_DBM.filter((thresholdDbm) => rssi >= thresholdDbm).length;
}
