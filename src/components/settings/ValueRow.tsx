import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface ValueRowProps {
  label: string;
  previousText?: string;
  text: string;
}

/** A read-only value, or a change of one. Long values wrap below the label. */
export function ValueRow({ label, previousText, text }: ValueRowProps) {
  return (
    <View
      accessible
      aria-label={previousText ? `${label}: ${previousText} to ${text}` : `${label}: ${text}`}
      className="flex-row flex-wrap items-center justify-end gap-x-3 border-t border-border py-[9px]"
    >
      <AppText className="shrink grow">{label}</AppText>
      {previousText && (
        <View className="shrink flex-row items-center gap-3">
          <AppText variant="number" color="muted" className="shrink text-right">
            {previousText}
          </AppText>
          <Icon icon={ArrowRight} color="muted" size={15} />
        </View>
      )}
      <AppText variant="number" className="min-w-[80px] shrink text-right">
        {text}
      </AppText>
    </View>
  );
}
