import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';

const STATES = {
  waiting: { label: 'Waiting', icon: Clock, color: colors.muted },
  sending: { icon: CloudUpload, color: colors.link },
  imported: { label: 'Imported', icon: CircleCheck, color: colors.success },
  duplicate: { label: 'Already in this project', icon: Copy, color: colors.muted },
  interrupted: { label: 'Not sent', icon: WifiOff, color: colors.warning },
  refused: { label: 'Not imported', icon: CircleAlert, color: colors.danger },
};

const progressOf = (sent) => (sent < 1 ? `Sending ${Math.round(sent * 100)}%` : 'Reading…');

export default function ImportedFile({ file: { name, subject, state, progress, message } }) {
  const { label, icon: Icon, color } = STATES[state];
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon size={22} color={color} />
      </View>
      <View className="flex-1">
        <Text numberOfLines={2} className="text-base font-semibold text-ink">
          {subject ?? name}
        </Text>
        <Text className="text-sm font-semibold" style={{ color }}>
          {state === 'sending' ? progressOf(progress) : label}
        </Text>
        {Boolean(message) && <Text className="text-sm text-body">{message}</Text>}
      </View>
    </View>
  );
}
