import { useNavigation } from '@react-navigation/native';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Notice from '@/components/controls/Notice';
import { useSession } from '@/contexts/SessionContext';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { counted } from '@/utils/counted';
import { forgetLink } from '@/utils/forgetLink';

export default function SignOutSheet({ visible, onClose }) {
  const navigation = useNavigation();
  const { user, signOut } = useSession();
  const { items } = useOutbox();

  function review() {
    onClose();
    navigation.navigate('Outbox');
  }

  function leave() {
    forgetLink();
    signOut();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Sign out?"
      text={`You will need a new code for ${user.email} to sign in again.`}
      confirmLabel={items.length > 0 ? 'Sign out anyway' : 'Sign out'}
      keepLabel="Stay signed in"
      onConfirm={leave}
      onClose={onClose}
    >
      {items.length > 0 && (
        <Notice
          tone="warning"
          title={`${counted(items.length, 'item')} not sent yet`}
          text="Nobody gets this work until you sign in again on this device."
          action={{ label: 'Review', onPress: review }}
        />
      )}
    </ConfirmSheet>
  );
}
