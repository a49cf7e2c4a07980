// The phone's build of axios on React Native's own XMLHttpRequest, down to what the native side is handed.
import { DeviceEventEmitter } from 'react-native';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import { createClient } from './client';

jest.mock('axios', () => {
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

const REQUEST_ID = 1;

function connect({ type, body }) {
  jest.spyOn(Networking, 'addListener').mockImplementation((...args) => DeviceEventEmitter.addListener(...args));
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => {
    args.find((arg) => typeof arg === 'function')(REQUEST_ID);
    const emit = (event, ...values) => DeviceEventEmitter.emit(event, [REQUEST_ID, ...values]);
    emit('didSendNetworkData', 50, 200);
    emit('didReceiveNetworkResponse', 200, { 'Content-Type': type });
    emit('didReceiveNetworkData', body);
    emit('didCompleteNetworkResponse', null);
  });
  const client = createClient({ onExpired() {} });
  client.pointAt('http://192.168.1.20:3000', 'token');
  return { client, sendRequest };
}

test('a photo goes as a file part after its fields, and the native side sets the boundary', async () => {
  const { client, sendRequest } = connect({ type: 'application/json', body: '{"id":"photo"}' });
  const file = { uri: 'file:///kept/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  const onProgress = jest.fn();
  const reply = await client.postFile('/photos', { lat: 39.5, lng: null }, file, { onProgress, idempotencyKey: 'key' });

  const [, , url, headers, form] = sendRequest.mock.lastCall;
  expect(url).toBe('http://192.168.1.20:3000/photos');
  expect(headers).toMatchObject({ authorization: 'Bearer token', 'idempotency-key': 'key' });
  expect(headers).not.toHaveProperty('content-type');
  expect(form.getParts()).toMatchObject([
    { fieldName: 'lat', string: '39.5' },
    { fieldName: 'file', uri: file.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(reply).toEqual({ id: 'photo' });
});

test('a download gives its bytes', async () => {
  const { client } = connect({ type: 'image/jpeg', body: '/9j/AA==' });
  const { bytes, type } = await client.download('/photos/1');
  expect([type, ...bytes]).toEqual(['image/jpeg', 0xff, 0xd8, 0xff, 0]);
});
