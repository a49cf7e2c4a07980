// Runs the app as a phone does, against the sample server.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '@/App';

export const see = async (text) => (await screen.findAllByText(text))[0];

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const followLink = (path) =>
  act(async () => {
    const [, onLink] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
    onLink({ url: `jobsite://app/${path}` });
  });

export async function startAndSignIn(email) {
  // Replies and socket events come when they come, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  // The phone remembers the server of an earlier test.
  await see(/^(Welcome|Sign in)$/);
  if (screen.queryByText(/Change server/)) await tap(/Change server/);
  await type('Server address', process.env.SAMPLE_SERVER_URL);
  await tap('Continue');
  await type('E-mail address', email);
  await tap('Send code');
  await type('Code', '000000');
  await see('Projects');
}

export async function signOut() {
  await followLink('settings');
  await tap('Sign out');
  await see('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await see('Sign in');
}
