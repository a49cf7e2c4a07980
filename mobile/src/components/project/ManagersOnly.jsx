import { canManage } from '@domain/roles';
import { useMember } from '@/hooks/project/useProjects';
import { useCatchUpOnFocus } from '@/hooks/useCatchUpOnFocus';
import ProjectBarrier from './ProjectBarrier';

/** Stops a link, or a role that has just changed, from reaching a manager's screen. Anyone may start a project. */
export default function ManagersOnly({ projectId, children }) {
  const member = useMember(projectId);
  useCatchUpOnFocus();
  if (!projectId || (member && canManage(member))) return children;
  return <ProjectBarrier title="Jobsite" isMember={Boolean(member)} />;
}
