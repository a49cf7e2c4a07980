import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { dropFile, keepFile } from '@/services/files/keptFiles';
import PhotoPicker from './PhotoPicker';

const mockCamera = { granted: true, takePictureAsync: jest.fn(), props: null };

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, async () => ({ granted: mockCamera.granted })],
  CameraView({ ref, ...props }) {
    const { useEffect, useImperativeHandle } = require('react');
    mockCamera.props = props;
    useImperativeHandle(ref, () => mockCamera);
    useEffect(() => void mockCamera.props.onCameraReady(), []);
    return null;
  },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: async () => new Uint8Array() })) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/hooks/photo/useImageUri', () => ({ useImageUri: () => null }));
jest.mock('@/hooks/map/usePosition', () => ({ usePosition: () => ({ position: { lat: 39.5, lng: -98.35 } }) }));
jest.mock('@/services/files/keptFiles', () => ({ keepFile: jest.fn(), dropFile: jest.fn() }));
jest.mock('@/services/newId', () => ({ newId: () => require('node:crypto').randomUUID() }));
jest.mock('@/services/photos/shrinkPhoto', () => ({ shrinkPhoto: async ({ uri }) => `small-${uri}` }));

let held;

function Picker() {
  const [photos, setPhotos] = useState([]);
  held = photos;
  return <PhotoPicker photos={photos} onChange={setPhotos} max={3} />;
}

const button = (name) => screen.findByRole('button', { name, disabled: false });

async function press(name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}

async function shoot(uri, opener = 'Take photo') {
  mockCamera.takePictureAsync.mockResolvedValue({ uri });
  await press(opener);
  await press('Shutter');
  await button('Remove photo 1');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCamera.granted = true;
  keepFile.mockImplementation(async (uri) => `kept-${uri}`);
  render(<Picker />);
});

it('keeps a camera photo with the time and place of the shot', async () => {
  const start = new Date().toISOString();
  await shoot('first');
  expect(held).toMatchObject([{ file: 'kept-small-first', lat: 39.5, lng: -98.35 }]);
  expect(held[0].takenAt >= start).toBe(true);
});

it('drops a retaken photo only once the new one is kept', async () => {
  await shoot('first');
  keepFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await shoot('second', 'Retake photo 1');
  await screen.findByText(/Free some storage/);
  expect(held).toMatchObject([{ file: 'kept-small-first' }]);
  expect(dropFile).not.toHaveBeenCalled();

  await shoot('third', 'Retake photo 1');
  await waitFor(() => expect(held).toMatchObject([{ file: 'kept-small-third' }]));
  expect(dropFile.mock.calls).toEqual([['kept-small-first']]);
});

it('never gives a library photo the phone’s own time or place', async () => {
  const exif = { GPSLatitude: 10, GPSLongitude: 20, GPSLongitudeRef: 'W' };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'tagged', exif },
      { uri: 'bare', exif: null },
    ],
  });
  await press('Library');
  await button('Remove photo 2');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: true, selectionLimit: 3 }));
  expect(held).toMatchObject([
    { takenAt: null, lat: 10, lng: -20 },
    { takenAt: null, lat: null, lng: null },
  ]);
});

it('leads from a denied camera to the settings and the library', async () => {
  mockCamera.granted = false;
  await press('Take photo');
  await press('Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Shutter' })).toBeNull();
  expect(await button('Library')).toBeTruthy();
});

it('stays in the camera, and says so, when a shot fails', async () => {
  mockCamera.takePictureAsync.mockRejectedValue(new Error('Failed to capture image'));
  await press('Take photo');
  await press('Shutter');
  await screen.findByText('No photo was taken. Try again.');
  expect(await button('Shutter')).toBeTruthy();
  expect(held).toEqual([]);
});
