import LocateOff from 'lucide-react-native/icons/locate-off';
import { Pressable, Text, View } from 'react-native';
import { usePosition } from '@/hooks/usePosition';
import { colors } from '@/styles/colors';

export default function LocationBanner() {
  const { permission, openSettings } = usePosition();
  if (permission !== 'denied') return null;
  return (
    <View role="status" className="flex-row items-center gap-2 bg-warning-pale pl-4">
      <LocateOff size={18} color={colors.warning} />
      <Text className="flex-1 py-1 text-sm font-semibold text-warning">Location off — your position is hidden</Text>
      <Pressable role="button" onPress={openSettings} className="min-h-12 justify-center pl-1 pr-4 active:opacity-50">
        <Text className="text-base font-bold text-link">Settings</Text>
      </Pressable>
    </View>
  );
}
