import SearchX from 'lucide-react-native/icons/search-x';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import ProjectMap from '@/components/map/ProjectMap';
import { useProjects } from '@/hooks/useProjects';

export default function SiteMap({ navigation, route }) {
  const { projectId, ticketIds, savedId } = route.params;
  const projects = useProjects();
  const project = projects.data?.find(({ id }) => id === projectId);

  // From a link, the list of ids is already text.
  if (project) return <ProjectMap project={project} citedIds={ticketIds?.toString()} savedId={savedId} />;

  return (
    <Screen title="Site Map">
      <QueryState query={projects}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="This project isn't available"
            text="It was deleted, or you are no longer a member."
          >
            <Button label="Go to Projects" onPress={() => navigation.popTo('Projects')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
