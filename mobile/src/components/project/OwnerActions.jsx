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
import DeleteProjectSheet from './DeleteProjectSheet';

export default function OwnerActions({ project }) {
  const navigation = useNavigation();
  const { change } = useProjectWrites(project.id);
  const [isDeleting, setDeleting] = useState(false);

  const toggleArchived = () => change.mutate({ archived: !project.archived }, { onError: showFailure });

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
        onPress={toggleArchived}
      />
      <Button variant="danger" icon={Trash} label="Delete project" onPress={() => setDeleting(true)} />
      {isDeleting && <DeleteProjectSheet project={project} onDeleted={leave} onClose={() => setDeleting(false)} />}
    </View>
  );
}
