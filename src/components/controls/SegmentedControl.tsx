import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewStyle } from 'react-native';

import { RAISED_SHADOW } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';

import { AppText } from '../common/AppText';
import { Dimmer } from '../common/Dimmer';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

const MAX_SEGMENTS_PER_ROW = 4;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** A letter shown before the label. */
  prefix?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  isDisabled?: boolean;
  hasSmallText?: boolean;
  onChange: (value: Value) => void;
}

/** A choice of one value. It fills its parent's width, and wraps into rows of equal segments. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  isDisabled = false,
  hasSmallText = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const rowCount = Math.ceil(segments.length / MAX_SEGMENTS_PER_ROW);
  const columnCount = Math.ceil(segments.length / rowCount);
  // In one crowded row, equal widths would truncate the longest label.
  const isSizedByLabel = rowCount === 1 && columnCount > 2;
  const segmentStyle: ViewStyle = isSizedByLabel
    ? { flexGrow: 1, flexShrink: 1 }
    : { width: `${Math.floor(1000 / columnCount) / 10}%` };

  function renderSegment(segment: Segment<Value>) {
    const isSelected = segment.value === value;
    const markColor = isSelected ? 'accent' : 'muted';
    return (
      <View key={segment.value} style={segmentStyle}>
        {isSelected && (
          <View
            className="absolute inset-0 rounded-lg bg-selected"
            style={{ boxShadow: RAISED_SHADOW }}
          />
        )}
        <ScalePressable
          role="radio"
          aria-label={segment.prefix ? `${segment.prefix} ${segment.label}` : segment.label}
          aria-checked={isSelected}
          disabled={isDisabled}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onChange(segment.value)}
          surfaceClassName={joinClasses(
            'flex-row items-center justify-center gap-2 px-1',
            rowCount > 1 ? 'min-h-11' : 'h-[38px]',
          )}
        >
          {segment.icon && <Icon icon={segment.icon} color={markColor} size={18} />}
          {segment.prefix && (
            <AppText variant="number" color={markColor}>
              {segment.prefix}
            </AppText>
          )}
          <AppText
            variant={hasSmallText ? 'captionStrong' : 'strong'}
            color={isSelected ? 'foreground' : 'muted'}
            numberOfLines={rowCount}
            className="shrink text-center"
          >
            {segment.label}
          </AppText>
        </ScalePressable>
      </View>
    );
  }

  return (
    <Dimmer isDimmed={isDisabled}>
      <View
        role="radiogroup"
        aria-label={label}
        className={joinClasses(
          'flex-row rounded-control bg-control p-[3px]',
          rowCount > 1 && 'flex-wrap',
        )}
      >
        {segments.map(renderSegment)}
      </View>
    </Dimmer>
  );
}
