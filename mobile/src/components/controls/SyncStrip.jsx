import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useIsServerSilent } from '@/hooks/project/useProjects';
import { useOnline } from '@/hooks/useOnline';
import { colors } from '@/styles/colors';

// On a good link a write is gone before this, and the screen does not jump for it.
const WORTH_SHOWING_MS = 1500;

function useHasLasted(isOn) {
  const [hasLasted, setHasLasted] = useState(isOn);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(isOn), isOn ? WORTH_SHOWING_MS : 0);
    return () => clearTimeout(timer);
  }, [isOn]);
  return isOn && hasLasted;
}

/** Under every header: no signal or no server, and how much is waiting to send. */
export default function SyncStrip() {
  const navigation = useNavigation();
  const isOnList = useRoute().name === 'Outbox';
  const online = useOnline();
  const isServerSilent = useIsServerSilent();
  const { items } = useOutbox();
  const isSlow = useHasLasted(items.length > 0);
  const refused = items.filter(({ state }) => state === 'refused').length;

  if (isOnList || items.length === 0 || (online && !isSlow && !refused)) {
    return online && !isServerSilent ? null : (
      <View role="status" className="flex-row items-center gap-2 bg-warning-pale px-4 py-2">
        <WifiOff size={18} color={colors.warning} />
        <Text className="flex-1 text-sm font-semibold text-warning">
          {online ? 'The server is not answering' : 'Offline'}. Showing what is saved on this device.
        </Text>
      </View>
    );
  }

  const waiting = `${online ? '' : 'Offline · '}${items.length} waiting to send`;
  const Icon = refused ? CircleAlert : online ? CloudUpload : WifiOff;
  const color = refused ? colors.danger : colors.warning;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Outbox')}
      className={`min-h-12 flex-row items-center gap-2 px-4 active:opacity-70 ${refused ? 'bg-danger-pale' : 'bg-warning-pale'}`}
    >
      <Icon size={18} color={color} />
      <Text className="flex-1 text-base font-semibold" style={{ color }}>
        {refused ? `${refused} not sent. Tap to review` : waiting}
      </Text>
      <ChevronRight size={20} color={color} />
    </Pressable>
  );
}
