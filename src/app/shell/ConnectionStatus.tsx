import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSession } from '@/hooks/storeHooks';
import type { SessionState } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';

const STATUSES = {
  offline: { label: 'Not connected', dotClass: 'bg-muted' },
  reconnecting: { label: 'Reconnecting', dotClass: 'bg-warning' },
  updating: { label: 'Updating', dotClass: 'bg-accent' },
  connected: { label: 'Connected', dotClass: 'bg-accent' },
};

function selectStatus({ connection, reconnect }: SessionState) {
  if (connection === 'ready') return STATUSES.connected;
  if (connection === 'updating') return STATUSES.updating;
  const isReconnecting = reconnect?.status === 'waiting' || reconnect?.status === 'connecting';
  return isReconnecting ? STATUSES.reconnecting : STATUSES.offline;
}

export function ConnectionStatus() {
  const { label, dotClass } = useSession(selectStatus);
  const ampModel = useSession((session) => session.amplifier?.ampModel);
  return (
    <View className="flex-row items-center gap-2">
      <View className={joinClasses('h-2 w-2 rounded-full', dotClass)} />
      <AppText variant="caption" color="muted">
        {ampModel ? `${label} · ${ampModel} amplifier` : label}
      </AppText>
    </View>
  );
}
