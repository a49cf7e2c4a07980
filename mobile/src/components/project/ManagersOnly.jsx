import Lock from 'lucide-react-native/icons/lock';
import { canManage } from '@domain/roles';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useMember, useProjects } from '@/hooks/useProjects';

/** Stops a link, or a role that has just changed, from reaching a manager's screen. Anyone may start a project. */
export default function ManagersOnly({ projectId, children }) {
  const projects = useProjects();
  const member = useMember(projectId);
  if (!projectId || (member && canManage(member))) return children;
  return (
    <Screen title="Jobsite">
      <QueryState query={projects}>
        {() => (
          <EmptyState icon={Lock} title="For managers only" text="Ask a manager of this project if you need this." />
        )}
      </QueryState>
    </Screen>
  );
}
