import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { StatusContent } from '@/components/feedback/StatusMessage';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

interface ResetCardProps extends StatusContent {
  resetItems: string[];
  keptItems: string[];
  actionLabel: string;
  /** Disables the action, and says why. */
  blockerMessage: string | null;
  onPress: () => unknown;
}

function EffectRow({ text, isKept }: { text: string; isKept: boolean }) {
  return (
    <View className="flex-row items-center gap-3 border-t border-border py-3">
      <Icon icon={isKept ? Check : RotateCcw} color={isKept ? 'accent' : 'muted'} size={18} />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

export function ResetCard(props: ResetCardProps) {
  const {
    icon,
    tone,
    title,
    message,
    resetItems,
    keptItems,
    actionLabel,
    blockerMessage,
    onPress,
  } = props;
  const { isStacked } = useLayout();
  return (
    <Card className="grow gap-3 p-5">
      <View
        className={joinClasses(
          'grow items-center gap-5 pb-2',
          isStacked ? 'flex-row' : 'justify-center',
        )}
      >
        <IconTile icon={icon} tone={tone} isLarge />
        <View className={joinClasses('shrink gap-1', !isStacked && 'items-center')}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color={blockerMessage ? 'warning' : 'muted'}>
            {blockerMessage ?? message}
          </AppText>
        </View>
      </View>
      <View>
        {[...resetItems, ...keptItems].map((text) => (
          <EffectRow key={text} text={text} isKept={keptItems.includes(text)} />
        ))}
      </View>
      <Button
        label={actionLabel}
        icon={RotateCcw}
        isDisabled={blockerMessage !== null}
        onPress={onPress}
      />
    </Card>
  );
}
