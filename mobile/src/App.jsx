import './styles/global.css';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SignIn from '@/app/(auth)/SignIn';
import RootNavigator from '@/app/RootNavigator';
import CrashGuard from '@/components/controls/CrashGuard';
import Toasts from '@/components/controls/Toasts';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import SignedInProvider from '@/contexts/SignedInProvider';
import { colors } from '@/styles/colors';

// The navigator mounts only after sign-in, and so lands on the link that opened the app.
function SessionGate() {
  const { status } = useSession();
  if (status === 'loading') return null;
  if (status === 'signedOut') return <SignIn />;
  return (
    <SignedInProvider>
      <RootNavigator />
    </SignedInProvider>
  );
}

export default function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ink }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <CrashGuard>
          <SessionProvider>
            <SessionGate />
          </SessionProvider>
        </CrashGuard>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
