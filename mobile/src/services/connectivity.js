import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectTo } from './errors';

// By default NetInfo pings Google. The server may be on a site network with no internet, so any link counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Listening for good: React Query's own listeners stop while no query is mounted, as on the sign-in screen.
onlineManager.setEventListener(() => {});
NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));

focusManager.setEventListener(() => {});
AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));

export const online = { get: () => onlineManager.isOnline(), subscribe: onlineManager.subscribe };

export const foreground = { get: () => focusManager.isFocused(), subscribe: focusManager.subscribe };

/** `purpose` ends the sentence "Connect to …". */
export function requireConnection(purpose) {
  if (!online.get()) throw connectTo(purpose);
}
