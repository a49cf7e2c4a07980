import { fireEvent, render, screen } from '@testing-library/react-native';
import AnswerCard from './AnswerCard';

const ANSWER = { text: 'Nothing is overdue.', citations: [], sourceTicketIds: [], at: '2026-03-02T15:15:00.000Z' };

it("labels the built-in answer that stands in for a model's, and offers a retry", () => {
  const onAskAgain = jest.fn();
  render(<AnswerCard answer={{ ...ANSWER, answeredBy: 'built-in', modelProblem: 'slow' }} onAskAgain={onAskAgain} />);
  expect(screen.getByText('The language model took too long. This is the built-in answer.')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is overdue.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onAskAgain).toHaveBeenCalledTimes(1);
});

it('says when a model chose the words', () => {
  render(<AnswerCard answer={{ ...ANSWER, answeredBy: 'model', modelProblem: null }} onAskAgain={jest.fn()} />);
  expect(screen.getByText(/Worded by a language model/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
