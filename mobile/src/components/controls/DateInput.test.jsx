import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateInput from './DateInput';

test.each([0, 23])('the day that is picked at %i:30 is the day that is kept', (hour) => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const onChange = jest.fn();
  render(<DateInput label="Due date" value="2031-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Due date/ }));

  const picker =
    Platform.OS === 'android' ? openDialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2031, 2, 1));
  act(() => picker.onValueChange({}, new Date(2031, 2, 9, hour, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Set date' }));
  expect(onChange.mock.calls).toEqual([['2031-03-09']]);
});
