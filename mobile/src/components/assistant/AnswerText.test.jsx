import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import AnswerText from './AnswerText';

const CULVERT = { type: 'ticket', id: 'abc', label: '#7 Culvert', quote: null };

function show(text) {
  const onOpen = jest.fn();
  render(<AnswerText answer={{ text, citations: [CULVERT] }} onOpen={onOpen} />);
  return onOpen;
}

it('opens a citation from its link, and from anywhere in a point that cites it alone', () => {
  const onOpen = show('- [#7](ticket:abc) is overdue.');
  fireEvent.press(screen.getByRole('link', { name: '#7' }));
  fireEvent.press(screen.getByText('is overdue.'));
  expect(onOpen.mock.calls).toEqual([[CULVERT], [CULVERT]]);
});

it('shows no image, and no link that is not a citation', () => {
  show('![plan](https://a.example/p.png) [pay](https://a.example) <https://b.example> [#8](ticket:xyz)');
  expect(screen.getByText('pay')).toBeOnTheScreen();
  expect(screen.queryAllByRole('link')).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('shows escaped marks as they were typed', () => {
  show('Use 2\\*4 \\[treated\\] \\<studs\\>');
  expect(screen.getByText('Use 2*4 [treated] <studs>')).toBeOnTheScreen();
});
