import { projectInput } from '@domain/inputs/project';
import { isOwner } from '@domain/roles';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import LeaveGuard from '@/components/controls/LeaveGuard';
import Notice from '@/components/controls/Notice';
import Screen from '@/components/controls/Screen';
import SubmitButton from '@/components/controls/SubmitButton';
import OwnerActions from '@/components/project/OwnerActions';
import { useMember, useProject } from '@/hooks/project/useProjects';
import { useProjectWrites } from '@/hooks/project/useProjectWrites';
import { openSiteMap } from '@/utils/navigation';
import { showSuccess } from '@/utils/toast';

export default function ProjectForm({ navigation, route }) {
  const projectId = route.params?.projectId;
  const { data: project } = useProject(projectId);
  const member = useMember(projectId);
  const { add, change } = useProjectWrites(projectId);
  const editable = !project?.archived;

  async function submit(fields) {
    const id = projectId ? await change.mutateAsync(fields).then(() => projectId) : await add.mutateAsync(fields);
    if (projectId) showSuccess('Project saved');
    // The map goes under Site Plans, so that Back leads on to the project.
    openSiteMap(navigation, { projectId: id });
    navigation.navigate('SitePlans', { projectId: id });
  }

  return (
    <Form
      schema={projectInput}
      initialValues={{ name: project?.name ?? '', description: project?.description ?? '' }}
      onSubmit={submit}
    >
      <Screen
        scroll
        white
        title={projectId ? 'Edit project' : 'New project'}
        footer={editable && <SubmitButton label="Save" />}
      >
        {!editable && (
          <Notice tone="warning" text="This project is archived. Everyone can read it; nobody can change it." />
        )}
        <Field name="name" label="Name" submits readOnly={!editable} autoFocus={!projectId} />
        <Field name="description" label="Description (optional)" readOnly={!editable} multiline />
        {project && isOwner(project, member) && <OwnerActions project={project} />}
        <LeaveGuard text="What you typed will be lost." />
      </Screen>
    </Form>
  );
}
