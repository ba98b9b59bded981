import type { ModuleDevice } from '@/domain/moduleDevice';
import type { ModuleLink } from '@/link/moduleLink';
import type { Advertisement, ScanFailure, Unsubscribe } from '@/services/bleTransport';

const PUBLISH_INTERVAL_MS = 250;
const MODULE_EXPIRY_MS = 10_000;
const NONE_FOUND_DELAY_MS = 15_000;
const DEFAULT_MODULE_NAME = 'Programming module';

export interface DiscoveryResult {
  status: 'scanning' | 'noneFound' | ScanFailure;
  /** In order of first appearance. */
  modules: ModuleDevice[];
}

/** Scans and publishes the modules in range, at a limited rate and only after a change. */
export function discoverModules(
  link: ModuleLink,
  onResult: (result: DiscoveryResult) => void,
): Unsubscribe {
  const entries = new Map<string, { module: ModuleDevice; seenAtMs: number }>();
  let lastSeenAtMs = Date.now();
  let publishedJson = '';

  function recordAdvertisement({ id, name, rssi }: Advertisement) {
    const knownModule = entries.get(id)?.module;
    const module = {
      id,
      name: name ?? knownModule?.name ?? DEFAULT_MODULE_NAME,
      rssi: rssi ?? knownModule?.rssi ?? null,
    };
    lastSeenAtMs = Date.now();
    entries.set(id, { module, seenAtMs: lastSeenAtMs });
  }

  function publishResult() {
    for (const [id, { seenAtMs }] of entries) {
      if (Date.now() - seenAtMs > MODULE_EXPIRY_MS) entries.delete(id);
    }
    const result: DiscoveryResult = {
      status: Date.now() - lastSeenAtMs >= NONE_FOUND_DELAY_MS ? 'noneFound' : 'scanning',
      modules: [...entries.values()].map(({ module }) => module),
    };
    const resultJson = JSON.stringify(result);
    if (resultJson !== publishedJson) onResult(result);
    publishedJson = resultJson;
  }

  publishResult();
  const publishTimer = setInterval(publishResult, PUBLISH_INTERVAL_MS);
  const stopScan = link.scanModules({
    onAdvertisement: recordAdvertisement,
    onFailure(status) {
      clearInterval(publishTimer);
      onResult({ status, modules: [] });
    },
  });

  return () => {
    clearInterval(publishTimer);
    stopScan();
  };
}
