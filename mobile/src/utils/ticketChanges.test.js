import { describeChanges } from './ticketChanges';

jest.mock('expo-localization', () => ({ getLocales: () => [{ measurementSystem: 'metric' }] }));

const seen = {
  round: 1,
  status: 'completed',
  assigneeId: 'a',
  title: 'Rut',
  description: '',
  dueDate: '2020-03-02',
  lat: 0,
  lng: 0,
};

it.each([
  [{ description: null, version: 9 }, []],
  [{ round: 2 }, ['It went back for more work.']],
  [{ status: 'in_progress', assigneeId: 'b' }, ['It is now in progress.', 'The contractor is now firm b.']],
  [{ dueDate: null }, ['It has no due date now.']],
  [{ lat: 0.0001 }, ['The pin moved 11 m.']],
])('describes the change %j', (change, sentences) => {
  expect(describeChanges(seen, { ...seen, ...change }, (id) => `firm ${id}`)).toEqual(sentences);
});
