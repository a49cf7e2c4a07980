import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIncomingShare } from 'expo-sharing';
import { useProjects } from '@/hooks/project/useProjects';
import { upload } from '@/services/api';
import SharedEmails from './SharedEmails';

jest.mock('expo-sharing', () => ({ useIncomingShare: jest.fn() }));
jest.mock('@/hooks/project/useProjects', () => ({ useProjects: jest.fn() }));
jest.mock('@/services/api', () => ({ upload: jest.fn() }));
jest.mock('@/services/connectivity', () => ({ requireConnection: jest.fn() }));

const PROJECTS = [
  { id: 'creek', name: 'Creek Bend', role: 'manager' },
  { id: 'mill', name: 'Mill Road', role: 'contractor' },
  { id: 'quarry', name: 'Quarry Lane', role: 'manager', archived: true },
];

const payload = (name, contentSize) => ({ contentUri: `file:///shared/${name}`, originalName: name, contentSize });

function share(resolvedSharedPayloads, projects) {
  const clearSharedPayloads = jest.fn();
  useIncomingShare.mockReturnValue({ resolvedSharedPayloads, clearSharedPayloads, error: null });
  useProjects.mockReturnValue({ data: projects });
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SharedEmails />
    </QueryClientProvider>,
  );
  return clearSharedPayloads;
}

it('imports shared files into a project that the person manages, and clears them only afterwards', async () => {
  upload.mockResolvedValue({ subject: 'Pond outlet', duplicate: false, truncated: true });
  const clear = share([payload('pond.eml', 900), payload('video.eml', 60_000_000)], PROJECTS);
  expect(screen.queryByText(/Mill Road|Quarry Lane/)).toBeNull();
  fireEvent.press(screen.getByText('Creek Bend'));

  await screen.findByText('1 of 2 imported');
  expect(screen.getByText('Only the first 50,000 characters were kept.')).toBeOnTheScreen();
  expect(screen.getByText('An email file can be at most 50 MB.')).toBeOnTheScreen();
  expect(upload.mock.calls.map(([path, , { uri }]) => [path, uri])).toEqual([
    ['/projects/creek/emails', 'file:///shared/pond.eml'],
  ]);
  expect(clear).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(clear).toHaveBeenCalledTimes(1);
});

it('tells someone who manages no project why nothing was imported', () => {
  share([payload('pond.eml', 900)], PROJECTS.slice(1));
  expect(screen.getByText(/Only a project's managers/)).toBeOnTheScreen();
});
