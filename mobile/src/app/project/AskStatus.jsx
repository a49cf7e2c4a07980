import Mail from 'lucide-react-native/icons/mail';
import Composer from '@/components/assistant/Composer';
import Conversation from '@/components/assistant/Conversation';
import Welcome from '@/components/assistant/Welcome';
import IconButton from '@/components/controls/IconButton';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import { useProjectField } from '@/hooks/project/useProjects';
import { useAssistant } from '@/hooks/useAssistant';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useOnline } from '@/hooks/useOnline';

export default function AskStatus({ navigation, route }) {
  const { projectId } = route.params;
  const assistant = useAssistant(projectId);
  const draft = useKeptForm(`question:${projectId}`);
  const canAsk = useOnline() && !assistant.isAsking;
  const { history, unanswered, ask } = assistant;
  const hasBegun = Boolean(unanswered || history.data?.length);

  return (
    <Screen
      title="Ask Status"
      subtitle={useProjectField(projectId, 'name')}
      actions={
        <IconButton
          onDark
          icon={Mail}
          label="Project Emails"
          onPress={() => navigation.navigate('ProjectEmails', { projectId })}
        />
      }
      footer={<Composer draft={draft} canAsk={canAsk} onAsk={ask} />}
    >
      {hasBegun ? (
        <Conversation projectId={projectId} assistant={assistant} canAsk={canAsk} />
      ) : (
        <QueryState query={history}>{() => <Welcome onAsk={canAsk ? ask : undefined} />}</QueryState>
      )}
    </Screen>
  );
}
