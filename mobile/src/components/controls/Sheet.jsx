import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Pressable, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AlertBanner from '@/components/alerts/AlertBanner';
import IconButton from './IconButton';
import Overlay from './Overlay';

/** A white sheet over the screen. Its children are mounted only while it is `visible`. */
export default function Sheet({ visible, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end bg-black/50 md:justify-center md:pb-6"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <AlertBanner className="w-full max-w-xl self-center md:max-w-lg md:px-0" />
          <View
            className="w-full max-w-xl shrink self-center rounded-t-[32px] bg-white md:max-w-lg md:rounded-[32px]"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center pl-5 pr-2 pt-3">
              <Text role="heading" aria-level={2} className="flex-1 text-xl font-bold text-ink">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5 pt-2">
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
