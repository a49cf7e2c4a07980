// The link that opened the app must not open for the next person who signs in.
export { clearInitialURL as forgetLink } from 'expo-linking';
