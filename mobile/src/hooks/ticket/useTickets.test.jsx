import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { PersonalDataContext } from '@/contexts/PersonalDataContext';
import { queryKeys } from '@/services/cache/queryKeys';
import { session } from '@/services/session/session';
import { openSignedInData } from '@/services/signedInData';
import { useAllTickets, useProjectTickets, useTicket } from './useTickets';

const row = (number) => ({
  id: `t${number}`,
  projectId: 'p',
  number,
  status: 'sent',
  sentAt: '2020',
  version: 1,
  seq: 1,
});

// The data is never started, so nothing reaches for a server.
async function watch(hook) {
  session.set({ user: { id: expect.getState().currentTestName }, token: 'token', serverUrl: 'http://127.0.0.1' });
  const data = await openSignedInData();
  const { queryClient, tickets } = data;
  queryClient.setQueryData(queryKeys.projects, [{ id: 'p', role: 'manager' }]);
  const rows = Array.from({ length: 200 }, (_, index) => row(index + 1));
  queryClient.setQueryData(queryKeys.tickets('p'), { ...tickets.merged('p', rows), cursor: '1' });
  tickets.merge({ ...row(1), photos: [], events: [], comments: [] });

  const wrapper = ({ children }) => (
    <PersonalDataContext value={data}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PersonalDataContext>
  );
  const draw = jest.fn(hook);
  opened.push(data);
  return { ...data, ...renderHook(draw, { wrapper }), draw };
}

const opened = [];
beforeAll(() => notifyManager.setScheduler(queueMicrotask));
afterEach(() => opened.splice(0).forEach((data) => data.close()));

test("another ticket's news and writes do not redraw an open ticket; its own do", async () => {
  const { result, draw, tickets, writes } = await watch(() => useTicket('t1'));
  draw.mockClear();
  await act(async () => tickets.merge({ ...row(2), status: 'accepted', seq: 2 }));
  await act(() => writes.move(row(3), 'start'));
  expect(draw).not.toHaveBeenCalled();

  await act(() => writes.move(result.current.data, 'start'));
  expect(result.current.data).toMatchObject({ status: 'in_progress', sync: 'pending', events: [{ pending: true }] });
});

test.each([
  ['one project', () => useProjectTickets('p')],
  ['all projects', () => useAllTickets()],
])('in the list of %s, news and writes replace only their own rows', async (_, hook) => {
  const { result, tickets, writes, rerender } = await watch(hook);
  const before = result.current.data;
  rerender();
  expect(result.current.data).toBe(before);

  await act(async () => tickets.merge({ ...row(2), status: 'accepted', seq: 2 }));
  await act(() => writes.move(row(3), 'start'));
  await act(() => writes.create('p', { title: 'Ponding' }, { send: true }));
  expect(result.current.data.filter((ticket, index) => ticket !== before[index])).toMatchObject([
    { number: 2, status: 'accepted', sync: null },
    { number: 3, status: 'in_progress', sync: 'pending' },
    { number: null, status: 'sent', sync: 'pending' },
  ]);
});
