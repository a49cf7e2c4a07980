import { useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TextButton from '@/components/controls/TextButton';
import CodeStep from '@/components/sign-in/CodeStep';
import EmailStep from '@/components/sign-in/EmailStep';
import Logo from '@/components/sign-in/Logo';
import ServerStep from '@/components/sign-in/ServerStep';
import { useSession } from '@/contexts/SessionContext';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';

const TITLES = { server: 'Welcome', email: 'Sign in', code: 'Enter your code' };

// The web app always talks to the server that it came from.
const CAN_CHOOSE_SERVER = Platform.OS !== 'web';

export default function SignIn() {
  const { serverUrl, expiredEmail } = useSession();
  const insets = useSafeAreaInsets();
  const [isChoosingServer, setChoosingServer] = useState(!serverUrl);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [awaited, setAwaited] = useAwaitedCode();
  const step = isChoosingServer ? 'server' : awaited ? 'code' : 'email';

  function changeAddress() {
    setEmail(awaited.email);
    setAwaited(null);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow bg-ink md:justify-center md:pb-8"
      >
        <View className="grow items-center justify-center px-6 pb-8 md:grow-0" style={{ paddingTop: insets.top + 32 }}>
          <Logo />
        </View>
        <View
          className="w-full max-w-xl gap-4 self-center rounded-t-[56px] bg-white px-6 pt-10 md:max-w-md md:rounded-[32px]"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <Text role="heading" aria-level={1} className="text-2xl font-bold text-ink">
            {TITLES[step]}
          </Text>
          {step === 'server' && <ServerStep onSaved={() => setChoosingServer(false)} />}
          {step === 'email' && <EmailStep email={email} onSent={setAwaited} />}
          {step === 'code' && <CodeStep {...awaited} onBack={changeAddress} onDone={() => setAwaited(null)} />}
          {step === 'email' && CAN_CHOOSE_SERVER && (
            <View className="flex-row items-center justify-center">
              <Text className="shrink text-sm text-muted">{serverUrl}</Text>
              <TextButton label="Change server" onPress={() => setChoosingServer(true)} />
            </View>
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
