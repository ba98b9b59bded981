import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { SafeArea } from '@/components/common/SafeArea';
import { StatusMessage } from '@/components/feedback/StatusMessage';

/** A state that replaces the whole app. */
export function StatusScreen(props: ComponentProps<typeof StatusMessage>) {
  return (
    <SafeArea>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-8 p-8">
        <View className="grow justify-center">
          <StatusMessage {...props} />
        </View>
        <View className="flex-row items-center justify-center gap-2.5">
          <BrandMark size={28} />
          <AppText variant="subtitle">Faceplate</AppText>
        </View>
      </ScrollView>
    </SafeArea>
  );
}
