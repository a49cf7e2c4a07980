import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { nameFromAddress } from '@domain/guessed-name';
import Notice from '@/components/controls/Notice';
import TextButton from '@/components/controls/TextButton';
import { useSession } from '@/contexts/SessionContext';
import { useKeptForm } from '@/hooks/useKeptForm';
import NameSheet from './NameSheet';

/** Offers once, on each device, to replace a name that was guessed from the address. */
export default function NamePrompt() {
  const { user } = useSession();
  const answer = useKeptForm('name-prompt');
  const [isNaming, setNaming] = useState(false);
  if (!answer.ready || answer.saved || user.displayName !== nameFromAddress(user.email)) return null;

  const dismiss = () => answer.save({ isAnswered: true });
  return (
    <View className="px-4 pt-4">
      <Notice icon={UserRound} text={`Others see you as “${user.displayName}”.`}>
        <View className="-my-3 flex-row flex-wrap justify-end gap-x-2">
          <TextButton label="That’s fine" onPress={dismiss} />
          <TextButton label="Change name" onPress={() => setNaming(true)} />
        </View>
      </Notice>
      <NameSheet visible={isNaming} onSaved={dismiss} onClose={() => setNaming(false)} />
    </View>
  );
}
