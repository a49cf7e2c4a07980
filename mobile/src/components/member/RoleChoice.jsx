import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useField } from 'formik';
import { View } from 'react-native';
import { ROLE_LABELS } from '@domain/roles';
import Labelled from '@/components/controls/Labelled';
import Row from '@/components/controls/Row';

const DUTIES = {
  contractor: 'Gets tickets and returns them with a photo',
  field: 'Pins tickets, sends them and reviews the work',
  manager: 'Also runs plans, members, emails and Ask Status',
};

export default function RoleChoice() {
  const [{ value }, { error }, { setValue }] = useField('role');
  return (
    <Labelled label="Role" error={error}>
      <View role="radiogroup" aria-label="Role" className="overflow-hidden rounded-2xl border border-edge">
        {Object.entries(DUTIES).map(([role, duty]) => (
          <View key={role} className={role === value ? 'bg-tint' : 'bg-white'}>
            <Row
              role="radio"
              aria-checked={role === value}
              icon={role === value ? CircleCheck : CircleIcon}
              title={ROLE_LABELS[role]}
              detail={duty}
              trailing={false}
              onPress={() => setValue(role)}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}
