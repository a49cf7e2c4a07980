import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectTo } from './errors';

// By default NetInfo pings Google. The server may be on a site network with no internet, so any link counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => subscription.remove();
});

export const online = { get: () => onlineManager.isOnline(), subscribe: onlineManager.subscribe };

export const foreground = { get: () => focusManager.isFocused(), subscribe: focusManager.subscribe };

/** `purpose` ends the sentence "Connect to …". */
export function requireConnection(purpose) {
  if (!online.get()) throw connectTo(purpose);
}
