import { AppState } from 'react-native';
import { gps } from '../../../testing/expo-location';
import { readPosition, STALE_AFTER_MS, watchPosition } from './positionWatcher';

const GATE = { lat: 39.5, lng: -98.35, accuracy: 4 };

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

function setAppState(state) {
  AppState.addEventListener.mock.calls.at(-1)[1](state);
  return wait(0);
}

let stop;

async function start(device) {
  Object.assign(gps, {
    permission: 'granted',
    canAskAgain: true,
    answer: null,
    timesAsked: 0,
    isOn: true,
    place: null,
    ...device,
  });
  stop = watchPosition(() => {});
  await wait(0);
}

beforeAll(() => jest.useFakeTimers());

afterEach(async () => {
  stop();
  await wait(STALE_AFTER_MS);
  expect(gps.watches.size).toBe(0);
});

test('a last known fix from earlier is not used', async () => {
  await start();
  gps.report(GATE, Date.now() - STALE_AFTER_MS - 1);
  expect(readPosition()).toEqual({ permission: 'granted', position: null });
  gps.report(GATE);
  expect(readPosition().position).toMatchObject(GATE);
});

test('someone standing still keeps their position, and loses it when the GPS goes quiet', async () => {
  await start({ place: GATE });
  for (let second = 0; second < 120; second++) {
    await wait(1000);
    expect(readPosition().position).toMatchObject(GATE);
  }
  gps.place = null;
  await wait(STALE_AFTER_MS);
  expect(readPosition().position).toBeNull();
});

test('the GPS rests in the background, and a fix from before is not used on return', async () => {
  await start({ place: GATE });
  await setAppState('background');
  expect(gps.watches.size).toBe(0);
  gps.place = null;
  jest.setSystemTime(Date.now() + 10 * STALE_AFTER_MS);
  await setAppState('active');
  expect(readPosition().position).toBeNull();
  expect(gps.watches.size).toBe(1);
});

test.each([{ permission: 'denied', canAskAgain: false }, { isOn: false }])(
  '%j is off until it is changed in Settings',
  async (off) => {
    await start({ place: GATE, ...off });
    expect(readPosition()).toEqual({ permission: 'denied', position: null });
    await setAppState('background');
    Object.assign(gps, { permission: 'granted', isOn: true });
    await setAppState('active');
    expect(readPosition()).toMatchObject({ permission: 'granted', position: GATE });
  },
);

test('"Only this time" is asked for again each time that it has run out', async () => {
  await start({ permission: 'denied', answer: 'granted', place: GATE });
  await setAppState('active');
  await setAppState('background');
  gps.permission = 'undetermined';
  await setAppState('active');
  expect(readPosition()).toMatchObject({ permission: 'granted', position: GATE });
  await setAppState('active');
  expect(gps.timesAsked).toBe(2);
});

test('a dismissed question is not asked again', async () => {
  await start({ permission: 'undetermined' });
  await setAppState('active');
  await wait(60_000);
  expect(gps.timesAsked).toBe(1);
  expect(readPosition().permission).toBe('denied');
});
