import ProjectBarrier from '@/components/project/ProjectBarrier';
import ProjectMap from '@/components/site-map/ProjectMap';
import { useProject } from '@/hooks/project/useProjects';

export default function SiteMap({ route }) {
  const { projectId, ticketIds, savedId } = route.params;
  const { data: project } = useProject(projectId);
  if (!project) return <ProjectBarrier title="Site Map" />;
  // From a link, the list of ids is already text.
  return <ProjectMap project={project} citedIds={ticketIds?.toString()} savedId={savedId} />;
}
