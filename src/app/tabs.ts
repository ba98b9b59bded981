import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Speaker from 'lucide-react-native/icons/speaker';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentType } from 'react';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { EqualizerScreen } from '@/screens/equalizer/EqualizerScreen';
import { PowerScreen } from '@/screens/power/PowerScreen';
import { PresetsScreen } from '@/screens/presets/PresetsScreen';
import { ResetScreen } from '@/screens/reset/ResetScreen';
import { SubwooferScreen } from '@/screens/subwoofer/SubwooferScreen';
import { UpdateScreen } from '@/screens/update/UpdateScreen';
import { VolumeScreen } from '@/screens/volume/VolumeScreen';

export type TabName =
  'Volume' | 'Equalizer' | 'Power' | 'Subwoofer' | 'Presets' | 'Reset' | 'Update' | 'About';

export interface TabDefinition {
  name: TabName;
  icon: LucideIcon;
  Screen: ComponentType;
  requiresAmplifier: boolean;
}

export const TUNING_TABS: TabDefinition[] = [
  { name: 'Volume', icon: Volume2, Screen: VolumeScreen, requiresAmplifier: true },
  { name: 'Equalizer', icon: SlidersVertical, Screen: EqualizerScreen, requiresAmplifier: true },
  { name: 'Power', icon: Power, Screen: PowerScreen, requiresAmplifier: true },
  { name: 'Subwoofer', icon: Speaker, Screen: SubwooferScreen, requiresAmplifier: true },
  { name: 'Presets', icon: Bookmark, Screen: PresetsScreen, requiresAmplifier: false },
];

export const MAINTENANCE_TABS: TabDefinition[] = [
  { name: 'Reset', icon: RotateCcw, Screen: ResetScreen, requiresAmplifier: false },
  { name: 'Update', icon: Download, Screen: UpdateScreen, requiresAmplifier: true },
  { name: 'About', icon: Info, Screen: AboutScreen, requiresAmplifier: false },
];

export interface ShellNavigation {
  activeTab: string | undefined;
  onOpenTab: (tabName: TabName) => void;
  onChooseModule: () => void;
}
