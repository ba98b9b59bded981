import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';

import { Notice } from '@/components/feedback/Notice';
import { formatCount } from '@/domain/formatCount';
import { useActions, useServices } from '@/hooks/appContext';
import { useSession, useSettings } from '@/hooks/storeHooks';
import type { ReconnectState } from '@/session/connection/reconnector';
import { selectHasPendingValues } from '@/store/settings/settingsStore';

const RECOVERY_DISPLAY_MS = 2500;

function Countdown({ endAtMs }: { endAtMs: number }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingSeconds = Math.max(1, Math.round((endAtMs - nowMs) / 1000));
  return `in ${formatCount(remainingSeconds, 'second')}`;
}

interface LostNoticeProps {
  reconnect: ReconnectState;
  onChooseModule: () => void;
}

function LostNotice({ reconnect, onChooseModule }: LostNoticeProps) {
  const { retryReconnect } = useActions().connection;
  const { device } = useServices();

  if (reconnect.status === 'bluetoothOff') {
    return (
      <Notice
        icon={BluetoothOff}
        title="Bluetooth is off."
        message="Turn it on in the tablet’s settings, and Faceplate will reconnect."
        actions={[
          { label: 'Open settings', onPress: () => device.openSystemSettings('bluetooth') },
        ]}
      />
    );
  }
  if (reconnect.status === 'failed') {
    return (
      <Notice
        icon={Unplug}
        title="Couldn’t reconnect."
        message="Move closer, and check that the amplifier is on."
        actions={[
          { label: 'Choose a module', onPress: onChooseModule },
          { label: 'Try again', onPress: retryReconnect },
        ]}
      />
    );
  }
  const isWaiting = reconnect.status === 'waiting';
  const timing = isWaiting ? (
    <Countdown key={reconnect.nextAttemptAtMs} endAtMs={reconnect.nextAttemptAtMs} />
  ) : (
    'now'
  );
  return (
    <Notice
      icon={Unplug}
      title="Connection lost."
      message={<>Trying again {timing}. Controls are locked until it is back.</>}
      actions={isWaiting ? [{ label: 'Try now', onPress: retryReconnect }] : []}
    />
  );
}

/** Appears when the link is lost, confirms the recovery, and then leaves. */
export function ConnectionBanner({ onChooseModule }: { onChooseModule: () => void }) {
  const reconnect = useSession((session) => session.reconnect);
  const [isVisible, setIsVisible] = useState(false);
  // Removing the banner moves the controls, which must not happen during a drag.
  const isEditing = useSettings((state) => isVisible && selectHasPendingValues(state));
  if (reconnect && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (reconnect || !isVisible || isEditing) return;
    const timer = setTimeout(() => setIsVisible(false), RECOVERY_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [reconnect, isVisible, isEditing]);

  if (!isVisible) return null;
  return (
    <Animated.View entering={FadeInUp.duration(200)} exiting={FadeOutUp.duration(150)}>
      <View className="px-6 pb-4">
        {reconnect ? (
          <LostNotice reconnect={reconnect} onChooseModule={onChooseModule} />
        ) : (
          <Notice icon={CircleCheck} tone="accent" title="Connected again." />
        )}
      </View>
    </Animated.View>
  );
}
