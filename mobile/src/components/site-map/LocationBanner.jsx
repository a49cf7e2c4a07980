import LocateOff from 'lucide-react-native/icons/locate-off';
import { Text, View } from 'react-native';
import TextButton from '@/components/controls/TextButton';
import { usePosition } from '@/hooks/map/usePosition';
import { colors } from '@/styles/colors';

export default function LocationBanner() {
  const { permission, openSettings } = usePosition();
  if (permission !== 'denied') return null;
  return (
    <View role="status" className="flex-row items-center gap-2 bg-warning-pale pl-4 pr-2">
      <LocateOff size={18} color={colors.warning} />
      <Text className="flex-1 py-1 text-sm font-semibold text-warning">Location off — your position is hidden</Text>
      <TextButton label="Settings" onPress={openSettings} />
    </View>
  );
}
