import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { pixelOf } from '@/utils/mercator';
import PlanMap from './PlanMap';

const mockPlan = { id: 'plan', swLat: 39.499, swLng: -98.352, neLat: 39.501, neLng: -98.348, overlayUrl: '/overlay' };

jest.mock('@/hooks/plan/usePlans', () => ({ usePlans: () => ({ data: [mockPlan] }), useActivePlan: () => mockPlan }));
jest.mock('@/hooks/photo/useImageUri', () => ({ useImageUri: () => 'file:///plan.png' }));

const SIZE = { width: 390, height: 600 };
const TICKET = { id: 'a', number: 7, title: 'Curb', status: 'sent', priority: 'urgent', lat: 39.5, lng: -98.351 };

/** The native views, which hold the props as the phone would get them. */
const natives = (name) => screen.root.findAll(({ type }) => typeof type === 'string' && name.test(type));

const nativeMap = () => natives(/MapView$/)[0].props;

const send = (listener, nativeEvent) => act(() => listener({ nativeEvent }));

function open(props, { load = true } = {}) {
  render(<PlanMap interactive projectId="site" tickets={[TICKET]} {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  const animateCamera = jest.spyOn(screen.UNSAFE_getByType(MapView).instance, 'animateCamera').mockReturnValue();
  if (load) send(nativeMap().onMapReady);
  return animateCamera;
}

test("Google's map opens on the whole plan, drawn from a file with its north-east corner first", () => {
  open();
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  const { center, zoom } = nativeMap().initialCamera;
  const view = { lat: center.latitude, lng: center.longitude, zoom, ...SIZE };
  expect(pixelOf({ lat: mockPlan.swLat, lng: mockPlan.swLng }, view).x).toBeCloseTo(8);

  const android = {
    image: { uri: 'file:///plan.png' },
    bounds: {
      northEast: { latitude: 39.501, longitude: -98.348 },
      southWest: { latitude: 39.499, longitude: -98.352 },
    },
  };
  const ios = {
    image: 'file:///plan.png',
    bounds: [
      [39.501, -98.348],
      [39.499, -98.352],
    ],
  };
  expect(natives(/Overlay$/)[0].props).toMatchObject(Platform.select({ android, ios }));
});

test('a pin has a name and opens its ticket, and the dot has its accuracy circle', () => {
  const onPressTicket = jest.fn();
  open({ onPressTicket, position: { lat: 39.5, lng: -98.35, accuracy: 12 } });
  expect(natives(/Marker$/).map(({ props }) => props.title)).toEqual(['#7 Curb, Sent, Urgent', 'Your position']);
  expect(natives(/(Maps|Map)Circle$/)[0].props).toMatchObject({ radius: 12, center: { latitude: 39.5 } });

  jest.spyOn(screen.UNSAFE_getAllByType(Marker)[0].instance, 'hideCallout').mockReturnValue();
  send(natives(/Marker$/)[0].props.onPress);
  expect(onPressTicket).toHaveBeenCalledWith(TICKET);
});

test('a pan moves the crosshair and drops the pins that left the view', () => {
  const [ref, onGesture, onLongPress] = [createRef(), jest.fn(), jest.fn()];
  open({ ref, onGesture, onLongPress });
  const region = { latitude: 39.6, longitude: -98.35, latitudeDelta: 0.001, longitudeDelta: 0.001 };
  send(nativeMap().onRegionChangeStart, { region, isGesture: false });
  expect(onGesture).not.toHaveBeenCalled();
  send(nativeMap().onRegionChangeStart, { region, isGesture: true });
  send(nativeMap().onRegionChangeComplete, { region, isGesture: true });
  expect(onGesture).toHaveBeenCalledTimes(1);
  expect(ref.current.centre()).toEqual({ lat: 39.6, lng: -98.35 });
  expect(natives(/Marker$/)).toEqual([]);

  send(nativeMap().onLongPress, { coordinate: { latitude: 39.61, longitude: -98.34 } });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 39.61, lng: -98.34 });
});

test('a move asked for before the map has loaded is made once it has', () => {
  const ref = createRef();
  const animateCamera = open({ ref }, { load: false });
  ref.current.centreOn(TICKET, 19);
  expect(animateCamera).not.toHaveBeenCalled();
  send(nativeMap().onMapReady);
  expect(animateCamera.mock.lastCall[0]).toMatchObject({ center: { latitude: 39.5, longitude: -98.351 }, zoom: 19 });
});
