import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import Avatar from '@/components/controls/Avatar';
import Group from '@/components/controls/Group';
import Row from '@/components/controls/Row';
import Screen from '@/components/controls/Screen';
import NameSheet from '@/components/settings/NameSheet';
import NotificationGroup from '@/components/settings/NotificationGroup';
import SignOutSheet from '@/components/settings/SignOutSheet';
import { useSession } from '@/contexts/SessionContext';

export default function Settings() {
  const { user } = useSession();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Screen scroll title="Settings" back={false}>
      <Group title="Profile">
        <Row
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          detail={user.email}
          onPress={() => setSheet('name')}
        />
      </Group>
      <NotificationGroup />
      <Group>
        <Row danger icon={LogOut} title="Sign out" onPress={() => setSheet('signOut')} />
      </Group>
      <NameSheet visible={sheet === 'name'} onClose={close} />
      <SignOutSheet visible={sheet === 'signOut'} onClose={close} />
    </Screen>
  );
}
