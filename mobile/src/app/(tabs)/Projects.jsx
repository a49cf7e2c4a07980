import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { canManage } from '@domain/roles';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import IconButton from '@/components/controls/IconButton';
import List from '@/components/controls/List';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import ProjectCard from '@/components/project/ProjectCard';
import NamePrompt from '@/components/settings/NamePrompt';
import { useProjects } from '@/hooks/project/useProjects';

const archivedLast = (a, b) => a.archived - b.archived || a.name.localeCompare(b.name);

export default function Projects({ navigation }) {
  const query = useProjects();
  const newProject = { icon: Plus, label: 'New project', onPress: () => navigation.navigate('ProjectForm') };
  // Anyone may start a project, but for a crew member it is not the next step.
  const isCrewOnly = query.data?.length > 0 && !query.data.some(canManage);

  return (
    <Screen
      title="Projects"
      back={false}
      actions={isCrewOnly && <IconButton onDark {...newProject} />}
      footer={
        query.data && !isCrewOnly && <Button variant={query.data.length ? 'secondary' : 'primary'} {...newProject} />
      }
    >
      <NamePrompt />
      <QueryState query={query}>
        {(projects) => (
          <List
            cards
            query={query}
            data={[...projects].sort(archivedLast)}
            empty={<EmptyState icon={HardHat} title="No projects yet. Create one or ask a manager for an invite." />}
            renderItem={({ item }) => (
              <ProjectCard project={item} onPress={() => navigation.navigate('SiteMap', { projectId: item.id })} />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
