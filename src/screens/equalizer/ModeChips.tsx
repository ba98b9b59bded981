import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Dimmer } from '@/components/common/Dimmer';
import { ScalePressable } from '@/components/common/ScalePressable';
import { CurveThumbnail } from '@/components/graphs/CurveThumbnail';
import type { EqMode } from '@/domain/settings/ampSettings';
import { EQ_MODE_OPTIONS, getSettingLabel } from '@/domain/settings/definitions';
import { useActions } from '@/hooks/appContext';
import { useEqCurve, useIsSettingLocked, useSetting } from '@/hooks/settingHooks';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

function ModeThumbnail({ mode, isSelected }: { mode: EqMode; isSelected: boolean }) {
  return <CurveThumbnail curve={useEqCurve(mode)} isHighlighted={isSelected} />;
}

export function ModeChips() {
  const { edits } = useActions();
  const { isStacked, isNarrow } = useLayout();
  const selectedMode = useSetting('eqMode');
  const isLocked = useIsSettingLocked('eqMode');
  return (
    <Dimmer isDimmed={isLocked}>
      <View
        role="radiogroup"
        aria-label={getSettingLabel('eqMode')}
        className={joinClasses('flex-row', isStacked ? 'gap-2' : 'gap-3')}
      >
        {EQ_MODE_OPTIONS.map(({ value: mode, label }) => {
          const isSelected = mode === selectedMode;
          return (
            <ScalePressable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              disabled={isLocked}
              onPress={() => edits.changeSetting('eqMode', mode)}
              className="flex-1"
              surfaceClassName={joinClasses(
                'items-center rounded-xl border',
                isStacked ? 'gap-0.5 py-2.5' : 'h-[54px] flex-row justify-evenly',
                isSelected ? 'border-accent bg-accent-subtle' : 'border-border bg-card',
              )}
            >
              <AppText
                variant={isNarrow ? 'captionStrong' : 'strong'}
                color={isSelected ? 'accent' : 'foreground'}
              >
                {label}
              </AppText>
              <ModeThumbnail mode={mode} isSelected={isSelected} />
            </ScalePressable>
          );
        })}
      </View>
    </Dimmer>
  );
}
