import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';

export default function Header({ title, subtitle, back, leading, actions }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-ink" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1">
        {leading ?? (back && <IconButton onDark icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />)}
        <View className={`flex-1 py-1 ${leading || back ? 'px-1' : 'px-3'}`}>
          <Text role="heading" aria-level={1} numberOfLines={1} className="text-xl font-bold text-white">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text numberOfLines={1} className="text-sm text-muted-on-ink">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
