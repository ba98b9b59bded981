import { useEffect, useState } from 'react';
import { Text } from 'react-native';

import { panelStyles } from './panelStyles';
import type { FakeModule } from '../module/fakeModule';

const REFRESH_INTERVAL_MS = 100;

function describeModules(modules: FakeModule[]): string {
  const lines = modules.map(({ profile, getAmplifier }) => {
    const amplifier = getAmplifier();
    return `${profile.name}: ${amplifier.profile.ampModel}, volume ${amplifier.getSettings().masterVolume}`;
  });
  return lines.join('\n');
}

/** Shows the master volume that each fake amplifier holds. */
export function AmplifierReadout({ modules }: { modules: FakeModule[] }) {
  const [text, setText] = useState(() => describeModules(modules));
  useEffect(() => {
    const timer = setInterval(() => setText(describeModules(modules)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [modules]);
  return <Text style={panelStyles.readout}>{text}</Text>;
}
