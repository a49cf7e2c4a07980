import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import EmptyState from '@/components/controls/EmptyState';
import Notice from '@/components/controls/Notice';
import Screen from '@/components/controls/Screen';
import { discardWarning } from '@/components/outbox/itemWords';
import QueuedTicket from '@/components/outbox/QueuedTicket';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useOnline } from '@/hooks/useOnline';
import { groupByTicket } from '@/services/outbox/order';
import { showFailure } from '@/services/showFailure';

const needsAnswer = (items) => items.some(({ state }) => state === 'refused');

export default function Outbox({ navigation }) {
  const { items, retry, discard, retryNow } = useOutbox();
  const online = useOnline();
  const [doomed, setDoomed] = useState(null);

  const groups = [...groupByTicket(items).values()].sort((a, b) => needsAnswer(b) - needsAnswer(a));
  const isAnyOnItsWay = items.some(({ state }) => state === 'waiting' || state === 'sending');
  const stopAsking = () => setDoomed(null);
  const actions = {
    onOpen: ({ ticketId }) => navigation.navigate('TicketDetail', { ticketId }),
    onEdit: ({ id, projectId }) => navigation.navigate('NewTicket', { projectId, outboxId: id }),
    onRetry: ({ id }) => retry(id).catch(showFailure),
    onDiscard: setDoomed,
  };

  return (
    <Screen
      scroll
      title="Waiting to send"
      footer={isAnyOnItsWay && <Button icon={RefreshCw} label="Retry now" onPress={retryNow} />}
    >
      {items.length === 0 && (
        <EmptyState icon={CloudCheck} title="Everything is sent" text="What you do without signal waits here." />
      )}
      {isAnyOnItsWay && (
        <Notice
          text={`Saved on this phone. It sends by itself ${online ? 'while the app is open' : 'when you have signal'}.`}
        />
      )}
      {groups.map((group) => (
        <QueuedTicket key={group[0].ticketId} items={group} online={online} {...actions} />
      ))}
      {doomed && (
        <ConfirmSheet
          visible
          title="Discard this?"
          text={discardWarning(doomed)}
          confirmLabel="Discard it"
          onConfirm={() => discard(doomed.id).then(stopAsking, showFailure)}
          onClose={stopAsking}
        />
      )}
    </Screen>
  );
}
