import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { View } from 'react-native';
import Chip from '@/components/controls/Chip';
import EmptyState from '@/components/controls/EmptyState';
import Heading from '@/components/controls/Heading';
import List from '@/components/controls/List';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import TicketCard from '@/components/ticket/TicketCard';
import { useProjects } from '@/hooks/project/useProjects';
import { useMyTickets } from '@/hooks/ticket/useMyTickets';

const EMPTY = {
  current: { title: 'Nothing assigned', text: 'Tickets that you send or receive show here.' },
  review: { title: 'Nothing to review', text: 'Completed work comes back here.' },
  returned: { title: 'Nothing returned', text: 'What you complete or decline waits here for an answer.' },
  closed: { title: 'Nothing closed yet', text: 'Accepted and cancelled tickets show here.' },
};

const group = (heading, tickets) => (tickets.length > 0 ? [{ id: heading, heading }, ...tickets] : []);

const rowsOf = ({ assigned, created }) => [...group('Assigned to me', assigned), ...group('Created by me', created)];

export default function MyTickets() {
  const query = useMyTickets();
  const { data: projects = [] } = useProjects();
  const [view, setView] = useState('current');
  const toReview = query.data?.review.created.length;
  const returned = query.data?.returned.assigned.length;
  const chipOf = (name) => ({ role: 'radio', selected: view === name, onPress: () => setView(name) });
  const projectName = (id) => (projects.length > 1 ? projects.find((project) => project.id === id)?.name : undefined);

  return (
    <Screen title="My Tickets" back={false}>
      <View role="radiogroup" aria-label="Show" className="flex-row flex-wrap gap-2 px-4 pb-2 pt-3">
        <Chip label="Open" {...chipOf('current')} />
        {(toReview > 0 || view === 'review') && <Chip label={`To review (${toReview})`} {...chipOf('review')} />}
        {(returned > 0 || view === 'returned') && <Chip label={`Returned (${returned})`} {...chipOf('returned')} />}
        <Chip label="Closed" {...chipOf('closed')} />
      </View>
      <QueryState query={query}>
        {(views) => (
          <List
            key={view}
            cards
            query={query}
            data={rowsOf(views[view])}
            empty={<EmptyState icon={ClipboardList} {...EMPTY[view]} />}
            getItemType={({ heading }) => (heading ? 'heading' : 'ticket')}
            renderItem={({ item }) =>
              item.heading ? (
                <Heading>{item.heading}</Heading>
              ) : (
                <TicketCard ticket={item} projectName={projectName(item.projectId)} />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
