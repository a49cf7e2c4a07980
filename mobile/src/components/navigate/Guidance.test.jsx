import { render, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { G } from 'react-native-svg';
import { useWayToPin } from '@/hooks/map/useWayToPin';
import Guidance from './Guidance';

const mockPhone = { permission: 'granted', position: null, heading: null };

jest.mock('@/hooks/map/usePosition', () => ({ usePosition: () => mockPhone, useHeading: () => mockPhone.heading }));

function Guided() {
  return <Guidance {...useWayToPin({ lat: 0, lng: 0 })} />;
}

function standWestOfPin(metres, heading = null) {
  Object.assign(mockPhone, { heading, position: { lat: 0, lng: -metres / 111_195, accuracy: 3 } });
  screen.rerender(<Guided />);
}

const arrowTurn = () => screen.UNSAFE_getAllByType(G).find(({ props }) => props.testID === 'arrow').props.transform;

beforeEach(() => {
  Object.assign(mockPhone, { permission: 'granted', position: null });
  render(<Guided />);
});

it('turns the arrow with the compass, and says that north is up without one', () => {
  standWestOfPin(50);
  expect(arrowTurn()).toBe('rotate(90)');
  expect(screen.getByText(/north is up/)).toBeTruthy();

  standWestOfPin(50, 90);
  expect(arrowTurn()).toBe('rotate(0)');
  standWestOfPin(50, 180);
  expect(arrowTurn()).toBe('rotate(270)');
  expect(screen.queryByText(/north is up/)).toBeNull();
});

it('vibrates once on arrival, not for a wandering fix, and again after really leaving', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const buzzes = [30, 4, 6, 4, 20, 3].map((metres) => {
    standWestOfPin(metres);
    return vibrate.mock.calls.length;
  });
  expect(buzzes).toEqual([0, 1, 1, 1, 1, 2]);
});

it('tells a missing fix from a denied permission', () => {
  expect(screen.getByText('Finding your position…')).toBeTruthy();
  mockPhone.permission = 'denied';
  screen.rerender(<Guided />);
  expect(screen.getByText(/^Location off/)).toBeTruthy();
});
