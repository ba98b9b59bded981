import { createContext, createRef, type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

const ScrollViewRefContext = createContext(createRef<ScrollView>());

/** Returns the enclosing scroll view, which a control must block to keep a vertical drag. */
export function useScrollViewRef() {
  return use(ScrollViewRefContext);
}

/** The body of a tab. Its content fills the height, and scrolls only when it does not fit. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <ScrollViewRefContext value={scrollViewRef}>
        <View className="grow gap-4 px-6 pb-4">{children}</View>
      </ScrollViewRefContext>
    </ScrollView>
  );
}
