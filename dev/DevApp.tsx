import { useFonts } from 'expo-font';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import { DevPanel } from './panel/DevPanel';
import type { FakeEnvironment } from './services/environment';
import firaCodeMedium from '../assets/fonts/FiraCode-Medium.ttf';
import interBold from '../assets/fonts/Inter-Bold.ttf';
import interMedium from '../assets/fonts/Inter-Medium.ttf';
import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';

/** A native build embeds these fonts. A browser has to load them. */
const FONTS = {
  'FiraCode-Medium': firaCodeMedium,
  'Inter-Bold': interBold,
  'Inter-Medium': interMedium,
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
};

export function DevApp({ environment }: { environment: FakeEnvironment }) {
  const [areFontsLoaded] = useFonts(FONTS);
  const [restartCount, setRestartCount] = useState(0);
  // The app treats these conditions as constants, so a change restarts it.
  const launchConditions = useStore(
    environment.conditions,
    (state) => `${state.isPhone} ${state.hasNoImages}`,
  );
  if (!areFontsLoaded) return null;

  return (
    <View className="flex-1">
      <App key={`${restartCount} ${launchConditions}`} services={environment.services} />
      <DevPanel
        environment={environment}
        onRestartApp={() => setRestartCount((count) => count + 1)}
      />
    </View>
  );
}
