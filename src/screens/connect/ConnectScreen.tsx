import Bookmark from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SafeArea } from '@/components/common/SafeArea';
import { useSession } from '@/hooks/storeHooks';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { BrandPanel } from './BrandPanel';
import { ConnectAttempt } from './ConnectAttempt';
import { ModuleScan } from './ModuleScan';

interface ConnectScreenProps {
  onOpenTab: (tabName: 'Presets' | 'About' | 'Reset') => void;
}

export function ConnectScreen({ onOpenTab }: ConnectScreenProps) {
  const { isStacked } = useLayout();
  const module = useSession((session) => session.module);
  return (
    <View className={joinClasses('flex-1', !isStacked && 'flex-row')}>
      <BrandPanel />
      <SafeArea edges={['right', 'bottom', isStacked ? 'left' : 'top']}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow items-center justify-center p-8"
        >
          <View className="w-full max-w-[534px] gap-6">
            <View className="gap-1">
              <AppText role="heading" variant="screenTitle">
                Choose a module
              </AppText>
              <AppText color="muted">
                Plug the programming module into the amplifier’s receiver jack and turn the
                amplifier on.
              </AppText>
            </View>
            {module ? <ConnectAttempt module={module} /> : <ModuleScan />}
            <View className="flex-row flex-wrap gap-3">
              <Button label="Saved presets" icon={Bookmark} onPress={() => onOpenTab('Presets')} />
              <Button label="About" icon={Info} onPress={() => onOpenTab('About')} />
              <Button label="Reset" icon={RotateCcw} onPress={() => onOpenTab('Reset')} />
            </View>
          </View>
        </ScrollView>
      </SafeArea>
    </View>
  );
}
