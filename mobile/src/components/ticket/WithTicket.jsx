import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useTicketAccess } from '@/hooks/ticket/useTicketAccess';
import { openTab } from '@/utils/navigation';

/** Draws `view` with useTicketAccess's `access` and the other props, or a screen that says why it can't. */
export default function WithTicket({ ticketId, title, view: TicketView, ...props }) {
  const navigation = useNavigation();
  const { isGone, access, query } = useTicketAccess(ticketId);
  if (access && !isGone) return <TicketView {...access} {...props} />;

  const gone = (
    <EmptyState
      icon={SearchX}
      title="This ticket isn't available"
      text="Its project was deleted, or you are not a member of it. If you have two e-mail addresses, check which one you signed in with."
    >
      <Button label="Go to My Tickets" onPress={() => openTab(navigation, 'MyTickets')} />
    </EmptyState>
  );
  return <Screen title={title}>{isGone ? gone : <QueryState query={query}>{() => gone}</QueryState>}</Screen>;
}
