import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import List from '@/components/controls/List';
import Notice from '@/components/controls/Notice';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import EmailRow from '@/components/email/EmailRow';
import ImportSheet from '@/components/email/ImportSheet';
import SearchBox from '@/components/email/SearchBox';
import { useEmailImport } from '@/hooks/email/useEmailImport';
import { useEmails } from '@/hooks/email/useEmails';
import { useProject } from '@/hooks/project/useProjects';
import { useOnline } from '@/hooks/useOnline';
import { pickEmailFiles } from '@/services/emails/pickFiles';
import { showError } from '@/utils/toast';

const NO_EMAILS = (
  <EmptyState
    icon={Mail}
    title="No emails yet"
    text="Ask Status answers from emails too. Paste one, or save messages from your mail app as .eml files and import them."
  />
);

const NO_MATCH = (
  <EmptyState icon={SearchX} title="No email matches" text="Try fewer words, or part of the sender's name." />
);

const ARCHIVED = <Notice text="This project is archived, so no emails can be added." />;

export default function ProjectEmails({ navigation, route }) {
  const { projectId } = route.params;
  const { data: project } = useProject(projectId);
  const online = useOnline();
  const [search, setSearch] = useState('');
  const emails = useEmails(projectId, search);
  const batch = useEmailImport();

  const importFiles = () =>
    pickEmailFiles().then(
      (files) => batch.start(projectId, files),
      () => showError('The files could not be opened. Save them on this device and try again.'),
    );

  const footer = (
    <>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label="Paste"
          className="flex-[2]"
          onPress={() => navigation.navigate('PasteEmail', { projectId })}
        />
        <Button icon={FileUp} label="Import files" className="flex-[3]" disabled={!online} onPress={importFiles} />
      </View>
      {!online && <Text className="text-center text-sm text-muted">Connect to import emails.</Text>}
    </>
  );

  return (
    <Screen white title="Project Emails" subtitle={project?.name} footer={project?.archived ? ARCHIVED : footer}>
      {Boolean(search || emails.data?.length) && <SearchBox value={search} onChange={setSearch} />}
      <QueryState query={emails}>
        {(rows) => (
          <List
            data={rows}
            query={emails}
            empty={search.trim() ? NO_MATCH : NO_EMAILS}
            keyboardDismissMode="on-drag"
            onEndReached={() => emails.hasNextPage && emails.fetchNextPage({ cancelRefetch: false })}
            renderItem={({ item }) => (
              <EmailRow
                email={item}
                onPress={() => navigation.navigate('EmailDetail', { projectId, emailId: item.id })}
              />
            )}
          />
        )}
      </QueryState>
      <ImportSheet batch={batch} onClose={batch.clear} />
    </Screen>
  );
}
