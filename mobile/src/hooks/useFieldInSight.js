import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

// Room for the hint or the error under a field.
const BELOW_PX = 32;

/**
 * Props for the ScrollView in `scroller`, which keep the field being typed in above the keyboard and the footer.
 * Android and browsers do this themselves when the view shrinks.
 */
export function useFieldInSight(scroller) {
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scroller.current.getInnerViewRef(),
        (x, top, w, height) => {
          const y = top + height + BELOW_PX - layout.height;
          if (y > scrolled.current) scroller.current.scrollTo({ y });
        },
      );
    },
  };
}
