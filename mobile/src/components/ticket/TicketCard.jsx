import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { thumbnailPath } from '@domain/links';
import { isOverdue, isStillToDo } from '@domain/statuses';
import { ticketLabel } from '@domain/ticket-label';
import Badge from '@/components/controls/Badge';
import Photo from '@/components/photo/Photo';
import { useSession } from '@/contexts/SessionContext';
import { useNameOf } from '@/hooks/project/usePeople';
import { colors } from '@/styles/colors';
import { counted } from '@/utils/counted';
import { calendarDate, formatDay } from '@/utils/dates';
import StateBadges from './StateBadges';

const ALARM = { color: colors.danger, ground: colors['danger-pale'] };
const CALM = { color: colors.body, ground: colors.page };

function DueBadge({ ticket }) {
  if (!ticket.dueDate || !isStillToDo(ticket)) return null;
  const late = isOverdue(ticket, calendarDate());
  const label = `${late ? 'Overdue since' : 'Due'} ${formatDay(ticket.dueDate)}`;
  return <Badge icon={CalendarClock} label={label} {...(late ? ALARM : CALM)} />;
}

/** A ticket in a list. It opens Ticket Detail, unless `onPress` is given. */
function TicketCard({ ticket, projectName, onPress }) {
  const navigation = useNavigation();
  const nameOf = useNameOf(ticket.projectId);
  const { user } = useSession();
  const { assigneeId, creatorId } = ticket;
  const otherParty = assigneeId === user.id ? `from ${nameOf(creatorId)}` : assigneeId && nameOf(assigneeId);
  const where = [ticketLabel(ticket), projectName, otherParty].filter(Boolean);
  return (
    <Pressable
      role="button"
      onPress={onPress ?? (() => navigation.navigate('TicketDetail', { ticketId: ticket.id }))}
      className="gap-3 rounded-2xl bg-white p-4 active:bg-tint"
    >
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={1} className="text-sm text-muted">
            {where.join(' · ')}
          </Text>
          <Text numberOfLines={2} className="text-lg font-semibold leading-6 text-ink">
            {ticket.title}
          </Text>
        </View>
        {Boolean(ticket.coverPhotoId) && (
          <Photo photo={{ thumbnailUrl: thumbnailPath(ticket.coverPhotoId) }} className="h-16 w-16 rounded-xl" />
        )}
      </View>
      <StateBadges ticket={ticket}>
        <DueBadge ticket={ticket} />
        {ticket.commentCount > 0 && (
          <Badge icon={MessageCircle} label={counted(ticket.commentCount, 'comment')} {...CALM} />
        )}
      </StateBadges>
    </Pressable>
  );
}

export default memo(TicketCard);
