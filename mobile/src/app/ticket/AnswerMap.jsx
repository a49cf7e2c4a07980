import { useMemo } from 'react';
import { View } from 'react-native';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import TicketMap from '@/components/site-map/TicketMap';
import { usePinAim } from '@/hooks/map/usePinAim';
import { useProject } from '@/hooks/project/useProjects';
import { useProjectTickets } from '@/hooks/ticket/useTickets';
import { counted } from '@/utils/counted';

/** The tickets that an answer cites, on the plan. It lies over the conversation, so that Back returns there. */
export default function AnswerMap({ route }) {
  // From a link, the list of ids is text; `includes` reads both.
  const { projectId, ticketIds } = route.params;
  const { data: project } = useProject(projectId);
  const query = useProjectTickets(projectId);
  const cited = useMemo(() => query.data?.filter(({ id }) => ticketIds?.includes(id)), [query.data, ticketIds]);
  const aim = usePinAim();
  return (
    <Screen
      wide
      title={`${cited ? counted(cited.length, 'ticket') : 'Tickets'} from the answer`}
      subtitle={project?.name}
    >
      <QueryState query={query}>
        {() => (
          <View className="flex-1">
            <TicketMap projectId={projectId} tickets={cited} focus={cited.length > 0 ? cited : undefined} aim={aim} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
