import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { log } from '@/utils/logger';
import { watchFixes } from './gps';

/** Someone walking has left an older fix well behind. */
export const STALE_AFTER_MS = 20_000;

// iOS and browsers report nothing while a person stands still, but they answer a new watch at once.
const RENEW_AFTER_MS = 8000;

const listeners = new Set();
let state = { permission: 'unknown', position: null };
let answer, watch, renewal, expiry, appState;
let attempt = 0;

function update(changes) {
  if (Object.entries(changes).every(([key, value]) => state[key] === value)) return;
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

const freshFor = ({ at }) => at + STALE_AFTER_MS - Date.now();

function receive(coords, at) {
  const position = { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, at };
  if (freshFor(position) <= 0) return;
  update({ position });
  clearTimeout(expiry);
  expiry = setTimeout(() => update({ position: null }), freshFor(position));
  renewLater();
}

async function isAllowed() {
  const now = await Location.getForegroundPermissionsAsync();
  // "Only this time" runs out, and is then asked for again. A refusal stands for the rest of the run.
  if (now.granted) answer = undefined;
  const mayAsk = !now.granted && now.canAskAgain;
  const { status } = mayAsk ? await (answer ??= Location.requestForegroundPermissionsAsync()) : now;
  return status === 'granted' && (await Location.hasServicesEnabledAsync());
}

function pause() {
  attempt += 1;
  clearTimeout(renewal);
  watch?.remove();
  watch = null;
}

function renewLater() {
  clearTimeout(renewal);
  renewal = setTimeout(renew, RENEW_AFTER_MS);
}

async function renew() {
  pause();
  const mine = attempt;
  // Timers do not run while the app is in the background.
  if (state.position && freshFor(state.position) <= 0) update({ position: null });
  try {
    const allowed = await isAllowed();
    if (mine !== attempt) return;
    update(allowed ? { permission: 'granted' } : { permission: 'denied', position: null });
    const started = allowed ? await watchFixes((coords, at) => mine === attempt && receive(coords, at)) : null;
    if (mine !== attempt) return started?.remove();
    watch = started;
  } catch (error) {
    if (mine !== attempt) return;
    log.info('The position is not available', error);
    update({ permission: 'denied', position: null });
  }
  renewLater();
}

export const readPosition = () => state;

/** One watch serves every listener, and runs only while the app is in front. Returns the way to stop listening. */
export function watchPosition(listener) {
  listeners.add(listener);
  if (listeners.size === 1) {
    appState = AppState.addEventListener('change', (next) => (next === 'background' ? pause() : renew()));
    renew();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    appState.remove();
    pause();
  };
}
