import { createStore } from 'zustand/vanilla';

import type { ScanResult } from '@/session/connection/moduleScanner';

export function createScanStore() {
  return createStore<ScanResult>(() => ({ status: 'starting', modules: [] }));
}
