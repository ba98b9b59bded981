import { type AmplifierProfile, FACTORY_SA_250, SA_100, TUNED_SA_250 } from './amplifierProfiles';
import { LINK_PROFILES, type LinkProfile } from './linkProfiles';

export interface ModuleProfile {
  id: string;
  name: string;
  rssi: number;
  link: LinkProfile;
  amplifier: AmplifierProfile;
}

export const TUNED_MODULE: ModuleProfile = {
  id: 'module-4f2a',
  name: 'PM-1 4F2A',
  rssi: -48,
  link: LINK_PROFILES.ble42,
  amplifier: TUNED_SA_250,
};

export const MODULE_PROFILES: ModuleProfile[] = [
  TUNED_MODULE,
  {
    id: 'module-91c7',
    name: 'PM-1 91C7',
    rssi: -66,
    link: LINK_PROFILES.ipad,
    amplifier: FACTORY_SA_250,
  },
  { id: 'module-0b3e', name: 'PM-1 0B3E', rssi: -88, link: LINK_PROFILES.ble40, amplifier: SA_100 },
];
