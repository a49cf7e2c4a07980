import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors } from '@/styles/colors';

const ABOVE_THE_FOOTER = 160;

// Taps go through a toast, so that it never stands between a glove and a button.
const toastOf = (Icon, ground) =>
  function ToastBody({ text1, isVisible }) {
    if (!isVisible) return null;
    return (
      <View
        role="status"
        className={`pointer-events-none mx-4 max-w-md flex-row items-center gap-2 rounded-3xl px-5 py-3 ${ground}`}
      >
        <Icon size={20} color={colors.white} />
        <Text className="shrink text-base font-semibold text-white">{text1}</Text>
      </View>
    );
  };

const KINDS = { success: toastOf(CircleCheck, 'bg-success'), error: toastOf(CircleAlert, 'bg-danger') };

export default function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={KINDS} swipeable={false} position="bottom" bottomOffset={insets.bottom + ABOVE_THE_FOOTER} />;
}
