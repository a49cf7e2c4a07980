import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openDrivingDirections } from './drivingDirections';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('opens the phone’s maps app for a drive to the pin, in plain decimals', () => {
  openDrivingDirections({ lat: 51.4779, lng: -1e-7 });
  expect(openURL).toHaveBeenCalledWith(
    {
      ios: 'https://maps.apple.com/?daddr=51.477900,-0.000000&dirflg=d',
      android: 'https://www.google.com/maps/dir/?api=1&destination=51.477900,-0.000000&travelmode=driving',
    }[Platform.OS],
  );
});
