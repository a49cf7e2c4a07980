import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { PRIORITY_LABELS } from '@domain/priorities';
import { isOverdue } from '@domain/statuses';
import PlanMap from '@/components/map/PlanMap';
import { colors } from '@/styles/colors';
import { capitalised } from '@/utils/capitalised';
import { calendarDate, formatDay } from '@/utils/dates';

function Fact({ name, value, isAlarming }) {
  return (
    <View className="w-1/2 px-2 py-1.5">
      <Text className="text-sm text-muted">{name}</Text>
      <Text className={`text-base font-semibold ${isAlarming ? 'text-danger' : 'text-ink'}`}>{value}</Text>
    </View>
  );
}

/** Where the work is, who asked, who has it, and by when. */
export default function Particulars({ ticket, nameOf }) {
  const navigation = useNavigation();
  const pins = useMemo(() => [ticket], [ticket]);
  const isLate = isOverdue(ticket, calendarDate());
  return (
    <View className="overflow-hidden rounded-2xl bg-white">
      <View className="h-44">
        <PlanMap projectId={ticket.projectId} planId={ticket.planId} tickets={pins} focus={pins} />
        <Pressable
          role="button"
          className="absolute inset-0 z-[1000] items-end justify-end p-2 active:bg-black/10"
          onPress={() => navigation.navigate('Navigate', { ticketId: ticket.id })}
        >
          <View className="flex-row items-center gap-1.5 rounded-full border border-line bg-white px-3 py-1.5">
            <Navigation size={14} color={colors.ink} />
            <Text className="text-sm font-semibold text-ink">Show the way</Text>
          </View>
        </Pressable>
      </View>
      <View className="flex-row flex-wrap p-2">
        <Fact name="From" value={nameOf(ticket.creatorId)} />
        <Fact name="Contractor" value={ticket.assigneeId ? nameOf(ticket.assigneeId) : 'Not chosen'} />
        <Fact name="Priority" value={PRIORITY_LABELS[ticket.priority]} />
        <Fact
          name={isLate ? 'Overdue since' : 'Due'}
          value={ticket.dueDate ? capitalised(formatDay(ticket.dueDate)) : 'No date'}
          isAlarming={isLate}
        />
      </View>
    </View>
  );
}
