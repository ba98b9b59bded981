import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOnAmplifierChange } from '@/hooks/useOnAmplifierChange';

import { DialogOverlay } from './DialogOverlay';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';

interface DialogProps {
  title: string;
  message?: string;
  /** Stays visible above the buttons while `children` scroll. */
  footer?: ReactNode;
  actions?: ButtonProps[];
  /**
   * Called for a tap outside, Android's Back and the screen reader's escape gesture, and when
   * another amplifier is connected, because the dialog's question was about the previous one.
   */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** Not a native modal, so that toasts stay visible and iOS can present a sheet above it. */
export function Dialog({ title, message, footer, actions, onDismiss, children }: DialogProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  useAndroidBack(true, onDismiss);
  useOnAmplifierChange(() => onDismiss?.());
  useAnnouncement(title);
  return (
    <DialogOverlay onPressOutside={() => onDismiss?.()}>
      <View
        role="dialog"
        aria-label={title}
        accessibilityViewIsModal
        onAccessibilityEscape={() => onDismiss?.()}
        className="max-h-[720px] w-full max-w-[480px] shrink rounded-dialog border border-track bg-card"
      >
        <ScrollView
          ref={scrollViewRef}
          className="grow-0"
          persistentScrollbar
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-6 pt-6"
        >
          <View className="gap-1">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color="muted">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
        <View className="gap-5 px-6 pb-6 pt-4">
          {footer}
          {actions && (
            <View className="flex-row gap-3">
              {actions.map((action) => (
                <Button key={action.label} className="flex-1" {...action} />
              ))}
            </View>
          )}
        </View>
      </View>
    </DialogOverlay>
  );
}
