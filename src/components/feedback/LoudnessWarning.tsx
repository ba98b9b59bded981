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
  /** Introduces the warnings, where they apply to only one of several choices. */
  title?: string;
  children?: ReactNode;
}

export function LoudnessWarning({ loudChanges, title, children }: LoudnessWarningProps) {
  if (loudChanges.length === 0) return null;
  const warnings = loudChanges.map(describeLoudChange).join(' ');
  return (
    <Notice title={title ?? warnings} message={title && warnings}>
      {children}
    </Notice>
  );
}
