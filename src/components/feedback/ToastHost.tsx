import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Platform, useWindowDimensions } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { useSession } from '@/hooks/storeHooks';
import { announceText } from '@/hooks/useAnnouncement';
import type { ToastKind } from '@/store/stores';
import { useTheme } from '@/theme/ThemeProvider';

import { MAX_FONT_SCALE } from '../common/AppText';
import { Icon } from '../common/Icon';

const TOAST_WIDTH = 420;
const BOTTOM_OFFSET = 8;
const COMPARISON_BAR_HEIGHT = 136;
const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 4000, error: 6000 };

export function showToast(kind: ToastKind, message: string) {
  // With the message as its id, a repeated toast replaces itself.
  toast[kind](message, { id: message, duration: DURATIONS_MS[kind] });
  // The toast's live region works only on Android.
  if (Platform.OS === 'ios') announceText(message);
}

export function ToastHost() {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const isComparing = useSession((session) => session.comparison !== null);
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      animation={{ enter: FadeInDown.duration(200), exit: FadeOut.duration(150) }}
      // The overlay would confine VoiceOver to the toast.
      fullWindowOverlay={false}
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET + (isComparing ? COMPARISON_BAR_HEIGHT : 0)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      positionerStyle={{ width: TOAST_WIDTH, left: (width - TOAST_WIDTH) / 2 }}
      icons={{
        success: <Icon icon={CircleCheck} color="accent" />,
        info: <Icon icon={Info} color="secondary" />,
        error: <Icon icon={CircleAlert} color="warning" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: colors.selected,
          borderColor: colors.track,
          borderWidth: 1,
          borderRadius: 14,
        },
        titleStyle: {
          color: colors.foreground,
          fontFamily: 'Inter-Medium',
          fontWeight: 'normal',
          fontSize: 15,
        },
      }}
    />
  );
}
