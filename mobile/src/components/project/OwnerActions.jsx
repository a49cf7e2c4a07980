import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/controls/Button';
import Heading from '@/components/controls/Heading';
import { useProjectWrites } from '@/hooks/project/useProjectWrites';
import { showFailure } from '@/services/showFailure';
import { openProjects } from '@/utils/navigation';
import { showSuccess } from '@/utils/toast';
import ArchiveSheet from './ArchiveSheet';
import DeleteProjectSheet from './DeleteProjectSheet';

export default function OwnerActions({ project }) {
  const navigation = useNavigation();
  const { change } = useProjectWrites(project.id);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const unarchive = () => change.mutate({ archived: false }, { onError: showFailure });

  function leave() {
    showSuccess('Project deleted');
    openProjects(navigation);
  }

  return (
    <View className="mt-4 gap-3">
      <Heading>For the owner</Heading>
      <Button
        variant="secondary"
        icon={Archive}
        label={project.archived ? 'Unarchive project' : 'Archive project'}
        busy={change.isPending}
        onPress={project.archived ? unarchive : () => setSheet('archive')}
      />
      <Button variant="danger" icon={Trash} label="Delete project" onPress={() => setSheet('delete')} />
      {sheet === 'archive' && <ArchiveSheet project={project} onClose={close} />}
      {sheet === 'delete' && <DeleteProjectSheet project={project} onDeleted={leave} onClose={close} />}
    </View>
  );
}
