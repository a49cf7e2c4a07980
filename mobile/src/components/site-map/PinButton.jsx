import Plus from 'lucide-react-native/icons/plus';
import { Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import { formatDistance } from '@/utils/distances';

/** Site Map's "+". It says in words where the pin will fall. */
export default function PinButton({ aim, busy, onPress }) {
  const accuracy = aim.isAtMe && aim.position.accuracy ? `GPS ±${formatDistance(aim.position.accuracy)}. ` : '';
  return (
    <View className="-my-1 gap-1">
      <Button
        icon={Plus}
        label={aim.isAtMe ? 'Pin where I stand' : 'Pin at the crosshair'}
        busy={busy}
        onPress={onPress}
      />
      <Text numberOfLines={1} className="text-center text-sm text-muted">
        {aim.isAtMe ? `${accuracy}Or slide the map.` : 'Slide the map to aim.'}
      </Text>
    </View>
  );
}
