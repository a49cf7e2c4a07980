import Move from 'lucide-react-native/icons/move';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '@/styles/colors';

const SIZE = 48;

/** A grip at `x`, `y` on the map. `onDrag` gets how far it is from where `onGrab` found it, in pixels. */
export default function SheetHandle({ x, y, label, text, onGrab, onDrag }) {
  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(onGrab)
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }));
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ position: 'absolute', left: x - SIZE / 2, top: y - SIZE / 2, width: SIZE, height: SIZE, padding: 6 }}
      >
        <View className="flex-1 web:cursor-move items-center justify-center rounded-full border-2 border-white bg-ink">
          {text ? (
            <Text allowFontScaling={false} className="text-xs font-bold text-white">
              {text}
            </Text>
          ) : (
            <Move size={20} color={colors.white} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
