import { renderHook } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { useFieldInSight } from './useFieldInSight';

test('an iPhone scrolls to a field that the keyboard has covered, and leaves one in sight alone', () => {
  const scroller = { current: { scrollTo: jest.fn(), getInnerViewRef: () => 'content' } };
  const field = { measureLayout: (parent, onMeasured) => onMeasured(16, 500, 358, 112) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const { onLayout, onScroll } = renderHook(() => useFieldInSight(scroller)).result.current;
  const shrinkTo = (height) => onLayout?.({ nativeEvent: { layout: { height } } });

  shrinkTo(700);
  shrinkTo(300);
  onScroll?.({ nativeEvent: { contentOffset: { y: 400 } } });
  shrinkTo(300);
  expect(scroller.current.scrollTo.mock.calls).toEqual(Platform.select({ ios: [[{ y: 344 }]], android: [] }));
});
