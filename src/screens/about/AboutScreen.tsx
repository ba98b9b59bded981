import Music from 'lucide-react-native/icons/music';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { Card } from '@/components/common/Card';
import { Column, Columns } from '@/components/common/Columns';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingRow } from '@/components/settings/SettingRow';

import { PreferencesCard } from './PreferencesCard';
import { VersionsCard } from './VersionsCard';

export function AboutScreen() {
  return (
    <ScreenScrollView>
      <Card className="grow flex-row items-center justify-center gap-5 p-5">
        <BrandMark size={72} />
        <View className="shrink">
          <AppText variant="display">Faceplate</AppText>
          <AppText variant="lead" color="muted">
            Every control your amplifier has.
          </AppText>
        </View>
      </Card>
      <Columns>
        <Column>
          <VersionsCard />
        </Column>
        <Column>
          <PreferencesCard />
          <RowGroup title="Good to know">
            <SettingRow
              icon={Music}
              title="Streaming music"
              description="Pair the module in the tablet’s Bluetooth settings to play audio through it. While it is paired, the amplifier’s remote can play, pause and skip."
            />
            <SettingRow
              icon={ShieldCheck}
              title="No data leaves this tablet"
              description="Presets exist only on this tablet and are not backed up. Removing the app deletes them."
            />
          </RowGroup>
        </Column>
      </Columns>
      <AppText variant="caption" color="muted" className="text-center">
        Set in Inter and Fira Code, © their project authors, under the SIL Open Font License 1.1.
      </AppText>
    </ScreenScrollView>
  );
}
