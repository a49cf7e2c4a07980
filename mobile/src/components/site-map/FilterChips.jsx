import UserCheck from 'lucide-react-native/icons/user-check';
import { ScrollView, View } from 'react-native';
import { STATUS_LABELS, STATUSES } from '@domain/statuses';
import Chip from '@/components/controls/Chip';
import { statusColors } from '@/styles/colors';
import { statusIcons } from '@/styles/status';
import { hasMouse } from '@/utils/hasMouse';

/** The status chips carry the pins' colours and icons, so they are the map's legend too. */
export default function FilterChips({ filters, mineFirst }) {
  const { chosen, counts, toggle, clear } = filters;
  const chip = (key, label, look) => (
    <Chip
      key={key}
      label={`${label} ${counts[key] ?? 0}`}
      selected={chosen.includes(key)}
      onPress={() => toggle(key)}
      {...look}
    />
  );
  const mine = chip('mine', 'Assigned to me', { icon: UserCheck });

  return (
    <View role="group" aria-label="Filters" className="border-b border-line bg-white">
      <ScrollView horizontal showsHorizontalScrollIndicator={hasMouse()} contentContainerClassName="gap-2 px-3 py-2">
        <Chip label="All" selected={chosen.length === 0} onPress={clear} />
        {mineFirst && mine}
        {chip('open', 'Open')}
        {STATUSES.filter((status) => counts[status] || chosen.includes(status)).map((status) =>
          chip(status, STATUS_LABELS[status], { icon: statusIcons[status], iconColor: statusColors[status].strong }),
        )}
        {!mineFirst && mine}
      </ScrollView>
    </View>
  );
}
