import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { EMAIL_LIMITS } from '@domain/inputs/email';
import IconButton from '@/components/controls/IconButton';
import { colors } from '@/styles/colors';

export default function SearchBox({ value, onChange }) {
  return (
    <View className="border-b border-line bg-white px-4 py-3">
      <View className="justify-center">
        <TextInput
          aria-label="Search emails"
          placeholder="Search emails"
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChange}
          maxLength={EMAIL_LIMITS.search}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          className="min-h-12 rounded-full border border-edge bg-white px-12 text-[16px] text-ink web:placeholder-shown:text-ink"
        />
        <View className="pointer-events-none absolute left-4">
          <Search size={20} color={colors.muted} />
        </View>
        {Boolean(value) && (
          <IconButton icon={X} label="Clear search" className="absolute right-0" onPress={() => onChange('')} />
        )}
      </View>
    </View>
  );
}
