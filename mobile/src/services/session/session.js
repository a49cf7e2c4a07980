import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '@/utils/logger';
import { api, expiredToken, pointAt } from '../api';
import { removeStoredCache } from '../cache/storedCache';
import { requireConnection } from '../connectivity';
import { connectTo, describeError } from '../errors';
import { removeImages } from '../files/images';
import { createSignal } from '../signal';
import { storedValue } from '../storedValues';
import { builtInServer } from './builtInServer';
import { readSecret, removeSecret, writeSecret } from './secret';

const SIGNED_OUT = { status: 'signedOut', user: null, token: null, expiredEmail: null };

const typedServer = storedValue('server');
// Stays when the session expires, so that its owner finds everything as they left it.
const lastUser = storedValue('user');

export const session = createSignal({ ...SIGNED_OUT, status: 'loading', serverUrl: '' });

function change(changes) {
  const next = { ...session.get(), ...changes };
  pointAt(next.serverUrl, next.token);
  session.set(next);
}

async function readCredentials() {
  try {
    return JSON.parse(await readSecret());
  } catch {
    // Android cannot decrypt a value that was restored from another phone's backup.
    log.warn('The stored session could not be read.');
    return null;
  }
}

export async function restoreSession() {
  const [server, user, credentials] = await Promise.all([typedServer.read(), lastUser.read(), readCredentials()]);
  const serverUrl = server ?? builtInServer();
  if (user && credentials?.userId === user.id) {
    change({ status: 'signedIn', serverUrl, user, token: credentials.token });
  } else change({ ...SIGNED_OUT, serverUrl, expiredEmail: user?.email ?? null });
}

export async function setServerUrl(address) {
  const serverUrl = address.trim().replace(/\/+$/, '');
  change({ serverUrl });
  await typedServer.write(serverUrl);
}

/** Drops what can be fetched again. Unsent work stays under its author's name, for their next sign-in. */
const forgetDownloads = (userId) => Promise.all([removeStoredCache(AsyncStorage, userId), removeImages(userId)]);

async function postToSignIn(path, body) {
  requireConnection('sign in');
  try {
    return (await api.post(path, body)).data;
  } catch (error) {
    throw describeError(error).offline ? connectTo('sign in') : error;
  }
}

export const requestCode = (email) => postToSignIn('/auth/request', { email });

export async function verifyCode(email, code) {
  const { token, user } = await postToSignIn('/auth/verify', { email, code });
  if (!token) throw connectTo('sign in');
  const previous = await lastUser.read();
  if (previous && previous.id !== user.id) await forgetDownloads(previous.id);
  await Promise.all([lastUser.write(user), writeSecret(JSON.stringify({ userId: user.id, token }))]);
  change({ status: 'signedIn', user, token, expiredEmail: null });
}

async function keepProfile({ data: user }) {
  if (user.id !== session.get().user?.id) return;
  change({ user });
  await lastUser.write(user);
}

export const refreshProfile = async () => keepProfile(await api.get('/me'));

export async function updateProfile(fields) {
  requireConnection('change your settings');
  await keepProfile(await api.patch('/me', fields));
}

export async function signOut() {
  const { user, token } = session.get();
  await Promise.all([removeSecret(), lastUser.remove()]);
  change(SIGNED_OUT);
  // Signing out must work with no signal, so nothing waits for the server.
  api
    .post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } })
    .catch(() => log.warn('The server was not told of the sign-out.'));
  await forgetDownloads(user.id);
}

expiredToken.subscribe(async () => {
  const { user, token } = session.get();
  if (token !== expiredToken.get()) return;
  change({ ...SIGNED_OUT, expiredEmail: user.email });
  // Another tab may have signed in since.
  if ((await readCredentials())?.token === token) await removeSecret();
});
