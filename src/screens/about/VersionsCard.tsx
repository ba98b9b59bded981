import AudioLines from 'lucide-react-native/icons/audio-lines';
import Tablet from 'lucide-react-native/icons/tablet';

import { AppText } from '@/components/common/AppText';
import { FIRMWARE_TARGET_CONTENT } from '@/components/settings/firmwareTargets';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingRow } from '@/components/settings/SettingRow';
import { formatDayAndTime } from '@/domain/dates';
import { FIRMWARE_TARGETS, getInstalledVersion } from '@/domain/firmware';
import { useServices } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';

export function VersionsCard() {
  const { appVersion } = useServices().device;
  const amplifier = useSession((session) => session.amplifier);
  const rows = [
    { icon: Tablet, title: 'App', description: 'Faceplate on this tablet.', version: appVersion },
    ...FIRMWARE_TARGETS.map((target) => ({
      ...FIRMWARE_TARGET_CONTENT[target],
      version: amplifier && getInstalledVersion(amplifier, target),
    })),
    {
      icon: AudioLines,
      title: 'Amplifier',
      description: amplifier
        ? `${amplifier.ampModel}, serial ${amplifier.ampSerial}.`
        : 'Not connected.',
      version: amplifier?.ampFw,
    },
  ];
  return (
    <RowGroup title="Versions">
      {rows.map(({ version, ...row }) => (
        <SettingRow key={row.title} {...row}>
          <AppText
            aria-label={`${row.title} version ${version ?? 'unknown'}`}
            variant="numberLarge"
            color={version ? 'foreground' : 'muted'}
          >
            {version ?? '–'}
          </AppText>
        </SettingRow>
      ))}
      <AppText variant="caption" color="muted">
        {amplifier
          ? `Read from the amplifier ${formatDayAndTime(amplifier.readAt)}.`
          : 'Connect to a module to see the firmware versions.'}
      </AppText>
    </RowGroup>
  );
}
