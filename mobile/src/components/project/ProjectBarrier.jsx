import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useProjects } from '@/hooks/project/useProjects';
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

/** Stands in for a project's screen that this person cannot open, and says why. */
export default function ProjectBarrier({ title, isMember }) {
  const navigation = useNavigation();
  const projects = useProjects();
  return (
    <Screen title={title}>
      <QueryState query={projects}>
        {() => (
          <EmptyState {...(isMember ? NOT_A_MANAGER : NOT_A_MEMBER)}>
            <Button label="Go to Projects" onPress={() => openProjects(navigation)} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
