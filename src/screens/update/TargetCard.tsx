import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { FIRMWARE_TARGET_CONTENT } from '@/components/settings/firmwareTargets';
import { SettingRow } from '@/components/settings/SettingRow';
import { type FirmwareTarget, getInstalledVersion } from '@/domain/firmware';
import { useActions, useServices } from '@/hooks/appContext';
import { useFirmware, useSession } from '@/hooks/storeHooks';
import { useAvailableUpdates } from '@/hooks/useAvailableUpdates';
import type { ColorToken } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';

function VersionReadout({
  label,
  version,
  color,
}: {
  label: string;
  version: string;
  color?: ColorToken;
}) {
  return (
    <View accessible aria-label={`${label} ${version}`}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="numberLarge" color={color} hasLimitedSpace>
        {version}
      </AppText>
    </View>
  );
}

interface TargetCardProps {
  target: FirmwareTarget;
  canStart: boolean;
  className: string;
}

export function TargetCard({ target, canStart, className }: TargetCardProps) {
  const { startUpdate } = useActions().firmware;
  const hasImage = useServices().firmware.images.some((image) => image.target === target);
  const availableImage = useAvailableUpdates().find((image) => image.target === target);
  const amplifier = useSession((session) => session.amplifier);
  const isUpdating = useFirmware(
    ({ update }) => update?.status === 'running' && update.image.target === target,
  );
  const content = FIRMWARE_TARGET_CONTENT[target];
  if (!amplifier) return null;

  return (
    <Card className={joinClasses('gap-4 p-5', className)}>
      <SettingRow {...content}>{isUpdating && <Badge label="Updating" />}</SettingRow>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="flex-row items-center gap-4">
          <VersionReadout label="Installed" version={getInstalledVersion(amplifier, target)} />
          {availableImage && (
            <>
              <Icon icon={ArrowRight} color="muted" />
              <VersionReadout label="Available" version={availableImage.version} color="accent" />
            </>
          )}
        </View>
        {availableImage && (
          <Button
            label="Start update"
            accessibleName={`Start update: ${content.title}`}
            variant={canStart ? 'primary' : 'secondary'}
            isDisabled={!canStart}
            onPress={() => startUpdate(target)}
          />
        )}
        {hasImage && !availableImage && <Badge label="Up to date" />}
      </View>
    </Card>
  );
}
