import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SafeArea } from '../common/SafeArea';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

interface DialogOverlayProps {
  onPressOutside: () => void;
  children: ReactNode;
}

/** Dims the app, and centers `children` in the area that the keyboard and system bars leave. */
export function DialogOverlay({ onPressOutside, children }: DialogOverlayProps) {
  return (
    <Animated.View style={{ flex: 1, animationName: FADE_IN, animationDuration: 120 }}>
      <View className="absolute inset-0 bg-scrim" />
      {/* The keyboard covers the bottom inset, so that inset must not add to its padding. */}
      <SafeArea edges={['bottom']}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <SafeArea edges={['top', 'left', 'right']}>
            <View className="flex-1 items-center justify-center p-4">
              <Pressable aria-hidden className="absolute inset-0" onPress={onPressOutside} />
              {children}
            </View>
          </SafeArea>
        </KeyboardAvoidingView>
      </SafeArea>
    </Animated.View>
  );
}
