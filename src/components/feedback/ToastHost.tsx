import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Platform } from 'react-native';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { announceText } from '@/hooks/useAnnouncement';
import type { ToastKind } from '@/store/stores';
import { useTheme } from '@/theme/ThemeProvider';
import { useLayout } from '@/theme/useLayout';

import { MAX_FONT_SCALE } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Includes the toast's own margins. */
const TOAST_WIDTH = 364;
const TITLE_WIDTH = 214;
const TOP_OFFSET = 12;
const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 4000, error: 6000 };

export function showToast(kind: ToastKind, message: string) {
  // With the message as its id, a repeated toast replaces itself.
  toast[kind](message, { id: message, duration: DURATIONS_MS[kind] });
  // The toast's live region works only on Android.
  if (Platform.OS === 'ios') announceText(message);
}

export function ToastHost() {
  const { colors, isDark } = useTheme();
  const { hasRail, sideBarWidth } = useLayout();
  const insets = useSafeAreaInsets();
  // The toast sits in the header, where it covers no control: after the title, or else over it.
  const left = sideBarWidth + (hasRail ? 0 : TITLE_WIDTH);
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      animation={{ enter: FadeInUp.duration(200), exit: FadeOut.duration(150) }}
      // The overlay would confine VoiceOver to the toast.
      fullWindowOverlay={false}
      position="top-center"
      offset={insets.top + TOP_OFFSET}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      positionerStyle={{ width: TOAST_WIDTH, left }}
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
          paddingVertical: 10,
          minHeight: 66,
          justifyContent: 'center',
        },
        titleStyle: {
          color: colors.foreground,
          fontFamily: 'Inter-Medium',
          fontWeight: 'normal',
          fontSize: 14,
        },
      }}
    />
  );
}
