import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { disk } from '../../../testing/expo-file-system';
import { api } from '../api';
import { online } from '../connectivity';
import { openImages } from '../files/images';
import { dropFile, keepFile, keptFilesOf } from '../files/keptFiles';
import { restoreSession, session, setServerUrl, signOut, verifyCode } from './session';

const BYTES = Uint8Array.of(1, 2, 3);

const [[reportLink]] = NetInfo.addEventListener.mock.calls;

async function signInAs(name) {
  await setServerUrl(` ${process.env.SAMPLE_SERVER_URL}/ `);
  await verifyCode(`${name}@session-test.example`, '000000');
  return session.get();
}

async function takePhoto() {
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(BYTES);
  const file = await keepFile(shot.uri);
  shot.delete();
  return file;
}

const filesOf = ({ id }) => [...disk.files.keys()].filter((uri) => uri.includes(id));

afterEach(() => reportLink({ isConnected: true }));

test('the token is kept in the secure store only, and a restart signs in from it', async () => {
  const { token, user } = await signInAs('first');
  expect(await SecureStore.getItemAsync('session')).toContain(token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  session.set({ status: 'loading' });
  await restoreSession();
  expect((await api.get('/me')).data.id).toBe(user.id);
});

test('a session that the server has ended remembers whose it was, also after a restart', async () => {
  const { user } = await signInAs('second');
  await api.post('/auth/sign-out', {});
  await expect(api.get('/me')).rejects.toThrow();
  expect(session.get()).toMatchObject({ status: 'signedOut', expiredEmail: user.email });
  await new Promise((resolve) => setTimeout(resolve));
  await restoreSession();
  expect(session.get()).toMatchObject({ status: 'signedOut', token: null, expiredEmail: user.email });
});

test('a kept photo outlives its original, and is gone once dropped', async () => {
  const { user } = await signInAs('third');
  const file = await takePhoto();
  expect(filesOf(user)).toEqual([await keptFilesOf(user.id).uriOf(file)]);
  expect(disk.files.get(filesOf(user)[0])).toEqual(BYTES);
  await dropFile(file);
  await dropFile(file);
  expect(filesOf(user)).toEqual([]);
});

test.each([
  ['signing out', signOut],
  ['someone else signing in', () => signInAs('next')],
])("%s removes a person's downloads and keeps their unsent photos", async (name, leave) => {
  const { user } = await signInAs(name.replaceAll(' ', '-'));
  const uri = await keptFilesOf(user.id).uriOf(await takePhoto());
  await openImages(user.id).adopt('/photos/1', uri);
  await AsyncStorage.setItem(`cache:${user.id}:1:row`, '{}');
  expect(filesOf(user)).toHaveLength(2);

  await leave();
  expect(filesOf(user)).toEqual([uri]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.id);
});

test('no outside host is pinged, and a network with no internet counts as online', async () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
  reportLink({ isConnected: false });
  await expect(signInAs('fourth')).rejects.toThrow('Connect to sign in');
  reportLink({ isConnected: true, isInternetReachable: false });
  expect(online.get()).toBe(true);
});
