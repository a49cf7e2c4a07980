import { canManage } from '@domain/roles';
import Notice from '@/components/controls/Notice';
import Sheet from '@/components/controls/Sheet';
import ProjectChooser from '@/components/project/ProjectChooser';
import { useEmailImport } from '@/hooks/email/useEmailImport';
import { useSharedFiles } from '@/hooks/email/useSharedFiles';
import { useProjects } from '@/hooks/project/useProjects';
import { counted } from '@/utils/counted';
import ImportSheet from './ImportSheet';

const UNREADABLE = 'The shared files could not be opened. Save them, then import them from Project Emails.';
const NO_PROJECT = "Only a project's managers can import emails, and you manage no open project.";

function Import({ shared: { files, error, clear } }) {
  const batch = useEmailImport();
  const projects = useProjects().data?.filter((project) => canManage(project) && !project.archived);

  if (batch.files.length > 0) return <ImportSheet batch={batch} onClose={clear} />;
  if (!projects) return null;
  if (error || projects.length === 0) {
    return (
      <Sheet visible title="Nothing was imported" onClose={clear}>
        <Notice tone="warning" text={error ? UNREADABLE : NO_PROJECT} />
      </Sheet>
    );
  }
  return (
    <ProjectChooser
      visible
      title={`Add ${counted(files.length, 'email')} to`}
      projects={projects}
      onChoose={({ id }) => batch.start(id, files)}
      onClose={clear}
    />
  );
}

/** Takes the .eml files that another app shares, over whatever screen is open. */
export default function SharedEmails() {
  const shared = useSharedFiles();
  if (shared.files.length === 0 && !shared.error) return null;
  return <Import key={shared.files[0]?.uri} shared={shared} />;
}
