import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { Circle } from 'react-native-svg';
import { distanceBetween } from '@domain/geometry';
import PlanMap from '../PlanMap';

const mockPlan = { id: 'plan', swLat: 39.499, swLng: -98.352, neLat: 39.501, neLng: -98.348, overlayUrl: '/overlay' };

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('@/hooks/plan/usePlans', () => ({ usePlans: () => ({ data: [mockPlan] }), useActivePlan: () => mockPlan }));
jest.mock('@/hooks/photo/useImageUri', () => ({ useImageUri: () => 'file:///plan.png' }));

// The plan is fitted 8 px inside the view, so it is 374 px across, and this pin is a quarter of the way over.
const PLAN_PX = 374;
const TICKET = { id: 'a', number: 7, title: 'Curb', status: 'sent', priority: 'normal', lat: 39.5, lng: -98.351 };

function open(props) {
  render(<PlanMap interactive projectId="site" tickets={[TICKET]} {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

const pin = () => screen.getByRole('button', { name: '#7 Curb, Sent' });

function expectTipAt(x, y) {
  const { left, top, width, height } = StyleSheet.flatten(pin().props.style);
  expect(left + width / 2).toBeCloseTo(x, 1);
  expect(top + height).toBeCloseTo(y, 1);
}

function fingerAt(x, previousX, time) {
  const touch = { touchActive: true, currentTimeStamp: time, currentPageX: x, previousPageX: previousX };
  const touchBank = [{ ...touch, currentPageY: 0, previousPageY: 0 }];
  return {
    touchHistory: { touchBank, numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: time },
  };
}

test('Expo Go draws the plan, the pins and the accuracy circle to scale, without a Google map', () => {
  const onPressTicket = jest.fn();
  const position = { lat: 39.5, lng: -98.35 };
  open({ onPressTicket, position: { ...position, accuracy: distanceBetween(position, TICKET) } });
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  const { left, width, transform } = screen.getByTestId('sheet').props.style;
  expect(width * transform[0].scaleX).toBeCloseTo(PLAN_PX);
  expect(left + width / 2).toBeCloseTo(195);
  expectTipAt(8 + PLAN_PX / 4, 300);
  expect(screen.UNSAFE_getAllByType(Circle)[0].props.r).toBeCloseTo(PLAN_PX / 4);
  fireEvent.press(pin());
  expect(onPressTicket).toHaveBeenCalledWith(TICKET);
});

test('a drag brings a spot under the crosshair, a hold pins one, and a button zooms', () => {
  const [ref, onGesture, onLongPress] = [createRef(), jest.fn(), jest.fn()];
  open({ ref, onGesture, onLongPress, onPressTicket() {} });
  const { onResponderGrant, onResponderMove, onResponderRelease } = screen.getByTestId('plain-map').props;
  act(() => void onResponderGrant(fingerAt(0, 0, 1)));
  act(() => onResponderMove(fingerAt(PLAN_PX / 4, 0, 2)));
  act(() => onResponderRelease(fingerAt(PLAN_PX / 4, 0, 2)));
  expect(onGesture).toHaveBeenCalledTimes(1);
  expect(distanceBetween(ref.current.centre(), TICKET)).toBeLessThan(0.01);
  expectTipAt(195, 300);

  act(() => ref.current.zoomBy(1));
  fireEvent(screen.getByTestId('ground'), 'longPress', {
    nativeEvent: { locationX: 195 + PLAN_PX / 2, locationY: 300 },
  });
  expect(distanceBetween(onLongPress.mock.lastCall[0], { lat: 39.5, lng: -98.35 })).toBeLessThan(0.01);
});
