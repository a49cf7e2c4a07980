import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import KeptPhoto from './KeptPhoto';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/components/controls/Screen', () => ({ __esModule: true, default: ({ footer }) => footer }));
jest.mock('@/hooks/photo/useImageUri', () => ({ useImageUri: ({ file }) => file && `file:///kept/${file}` }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('hands the file to the share sheet, and says when that fails', async () => {
  render(<KeptPhoto photo={{ id: 'one', file: 'one.jpg' }} label="Photo 1" />);
  await press('Photo 1');

  shareAsync.mockRejectedValueOnce(new Error('No room'));
  await press('Save or share');
  expect(screen.getByText(/^No copy was made/)).toBeTruthy();

  shareAsync.mockResolvedValueOnce();
  await press('Save or share');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///kept/one.jpg', { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  expect(screen.queryByText(/^No copy was made/)).toBeNull();
});
