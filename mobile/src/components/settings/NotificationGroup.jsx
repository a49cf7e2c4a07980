import Mail from 'lucide-react-native/icons/mail';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Group from '@/components/controls/Group';
import SwitchRow from '@/components/controls/SwitchRow';
import { useSession } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/useServerWrite';
import { showFailure } from '@/services/showFailure';

const PREFERENCES = {
  sound: { icon: Volume2, title: 'Sound' },
  vibrate: { icon: Vibrate, title: 'Vibration' },
  email: { icon: Mail, title: 'E-mail', detail: 'When an alert does not reach this app' },
};

export default function NotificationGroup() {
  const { user, updateProfile } = useSession();
  const change = useServerWrite((notifications) => updateProfile({ notifications }));
  const shown = { ...user.notifications, ...(change.isPending && change.variables) };
  const save = (name, value) => change.mutate({ ...shown, [name]: value }, { onError: showFailure });

  return (
    <Group title="Notifications">
      {Object.entries(PREFERENCES).map(([name, row]) => (
        <SwitchRow key={name} value={shown[name]} onChange={(value) => save(name, value)} {...row} />
      ))}
    </Group>
  );
}
