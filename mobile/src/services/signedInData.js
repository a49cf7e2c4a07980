import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '@/utils/logger';
import { api, fetchAll, fetchPages, upload } from './api';
import { foreground, online } from './connectivity';
import { keptFilesOf } from './files/keptFiles';
import { openImages } from './files/images';
import { createKeptForms } from './keptForms';
import { newId } from './newId';
import { openStore } from './outbox/store';
import { openPersonalData } from './personalData';
import { refreshProfile, session, updateProfile } from './session/session';
import { personalValue, storedValue } from './storedValues';

/** Opens the signed-in person's data on this device's real parts. It closes the moment that their session ends. */
export async function openSignedInData() {
  const { user, token, serverUrl } = session.get();
  const data = await openPersonalData({
    ...{ userId: user.id, token, serverUrl, online, foreground, newId },
    client: { api, fetchAll, fetchPages, upload },
    profile: { get: () => session.get().user, refresh: refreshProfile, update: updateProfile },
    store: await openStore(user.id),
    storage: AsyncStorage,
    files: keptFilesOf(user.id),
    images: openImages(user.id),
    alertMemory: personalValue(user.id, 'alerts'),
    deviceId: storedValue('device'),
    // Wrapped, as a browser refuses its timers when they are called as methods.
    clock: { setTimeout: (run, ms) => setTimeout(run, ms), clearTimeout: (timer) => clearTimeout(timer) },
    // The message alone: an HTTP error holds the request, with its token.
    onFault: (error) => log.warn(`Local data: ${error.message}`),
  });

  const stopWatching = session.subscribe(() => session.get().token === token || close());
  function close() {
    stopWatching();
    data.close();
  }
  return { ...data, close, keptForm: createKeptForms(user.id) };
}
