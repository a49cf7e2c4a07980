import ProjectBarrier from '@/components/project/ProjectBarrier';
import ProjectMap from '@/components/site-map/ProjectMap';
import { useProject } from '@/hooks/project/useProjects';

export default function SiteMap({ route }) {
  const { projectId, savedId } = route.params;
  const { data: project } = useProject(projectId);
  if (!project) return <ProjectBarrier title="Site Map" />;
  return <ProjectMap project={project} savedId={savedId} />;
}
