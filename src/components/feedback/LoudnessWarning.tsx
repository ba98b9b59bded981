import type { ReactNode } from 'react';

import type { SettingChange } from '@/domain/settings/ampSettings';

import { Notice } from './Notice';

function describeLoudChange({ key, value }: SettingChange): string {
  if (key === 'masterVolume') return 'This will be much louder than it is now.';
  return key === 'limiterPct' ? `Max output rises to ${value}%.` : 'Clipping protection turns off.';
}

interface LoudnessWarningProps {
  /** The result of `findLoudChanges`. */
  loudChanges: SettingChange[];
  children?: ReactNode;
}

export function LoudnessWarning({ loudChanges, children }: LoudnessWarningProps) {
  if (loudChanges.length === 0) return null;
  return <Notice title={loudChanges.map(describeLoudChange).join(' ')}>{children}</Notice>;
}
