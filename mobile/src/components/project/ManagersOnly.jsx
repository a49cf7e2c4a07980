import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { canManage } from '@domain/roles';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useMember, useProjects } from '@/hooks/useProjects';
import { openProjects } from '@/utils/navigation';

const NOT_A_MANAGER = {
  icon: Lock,
  title: 'For managers only',
  text: 'Ask a manager of this project if you need this.',
};

const NOT_A_MEMBER = {
  icon: SearchX,
  title: "This project isn't available",
  text: 'It was deleted, or you are no longer a member.',
};

/** Stops a link, or a role that has just changed, from reaching a manager's screen. Anyone may start a project. */
export default function ManagersOnly({ projectId, children }) {
  const navigation = useNavigation();
  const projects = useProjects();
  const member = useMember(projectId);
  if (!projectId || (member && canManage(member))) return children;
  return (
    <Screen title="Jobsite">
      <QueryState query={projects}>
        {() => (
          <EmptyState {...(member ? NOT_A_MANAGER : NOT_A_MEMBER)}>
            <Button label="Go to Projects" onPress={() => openProjects(navigation)} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
