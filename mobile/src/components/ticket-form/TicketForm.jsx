import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import Form from '@/components/controls/Form';
import IconButton from '@/components/controls/IconButton';
import KeepTyping from '@/components/controls/KeepTyping';
import Screen from '@/components/controls/Screen';
import { useTicketSaving } from '@/hooks/ticket-form/useTicketSaving';
import { newId } from '@/services/newId';
import { openSiteMap } from '@/utils/navigation';
import { showSuccess } from '@/utils/toast';
import CopyNotice from './CopyNotice';
import CopyPhotos from './CopyPhotos';
import TicketFields from './TicketFields';
import { changedValues, isWorthKeeping, startingValues, ticketFormInput } from './ticketForm';
import TicketFormActions from './TicketFormActions';

function presetContractor({ contractors, query }, { assigneeId }, { ticket }) {
  if (assigneeId) return !query.data || contractors.some(({ id }) => id === assigneeId) ? assigneeId : null;
  return contractors.length === 1 && !ticket ? contractors[0].id : null;
}

/** `restored` are the values kept from an earlier visit, and `unfinished` is where this one keeps its own. */
export default function TicketForm({ title, source, droppedAt, restored, unfinished, choices }) {
  const navigation = useNavigation();
  const { project, ticket, original, replaces, item } = source;
  const saveTicket = useTicketSaving(source);
  const [id] = useState(() => (ticket ? undefined : (unfinished.saved?.id ?? newId())));
  const [start] = useState(() => startingValues(source, droppedAt));
  const [isPhotoBusy, setPhotoBusy] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const isOver = useRef(false);
  const canSend = !ticket || ticket.status === 'draft' || item?.op === 'create';
  const planId = (ticket ?? original)?.planId ?? project.activePlanId;

  const [initialValues] = useState(() => {
    const values = { ...start, ...restored };
    // The app may have been killed between queuing an edit's photos and clearing the form.
    const photos = values.photos.filter((photo) => !ticket?.photos.some((attached) => attached.id === photo.id));
    return { ...values, photos, assigneeId: canSend ? presetContractor(choices, values, source) : start.assigneeId };
  });

  function keep({ send, ...values }) {
    if (isOver.current) return;
    const changes = changedValues(values, start);
    const pin = !ticket && { lat: values.lat, lng: values.lng };
    if (isWorthKeeping(changes, { isNew: !ticket })) unfinished.save({ id, values: { ...changes, ...pin }, droppedAt });
    else if (unfinished.saved) unfinished.clear();
  }

  async function submit({ photos, send, ...fields }) {
    // The buttons are still there while the screen slides away.
    if (isOver.current) return;
    isOver.current = true;
    const writing = { id, fields: { ...fields, planId }, changed: changedValues(fields, start), photos, send };
    const savedId = await saveTicket(writing).catch((error) => {
      isOver.current = false;
      throw error;
    });
    if (send) choices.remember(fields.assigneeId);
    await unfinished.clear();
    if (!ticket) return openSiteMap(navigation, { projectId: project.id, savedId });
    if (!send) showSuccess('Changes saved');
    navigation.goBack();
  }

  function discard() {
    isOver.current = true;
    setDiscarding(false);
    unfinished.discard();
    navigation.goBack();
  }

  const discardLabel = ticket || original ? 'Discard changes' : 'Discard ticket';
  return (
    <Form schema={ticketFormInput} initialValues={initialValues} onSubmit={submit}>
      <Screen
        scroll
        white
        title={title}
        subtitle={project.name}
        actions={
          unfinished.saved && (
            <IconButton onDark icon={Trash} label={discardLabel} onPress={() => setDiscarding(true)} />
          )
        }
        footer={<TicketFormActions canSend={canSend} canDraft={!replaces} isWaiting={isPhotoBusy} />}
      >
        <KeepTyping save={keep} />
        {original && <CopyNotice original={original} replaces={replaces} />}
        {original && !restored && <CopyPhotos originalId={original.id} onBusyChange={setPhotoBusy} />}
        <TicketFields {...{ source, planId, choices, canSend }} onBusyChange={setPhotoBusy} />
        <ConfirmSheet
          visible={isDiscarding}
          title={`${discardLabel}?`}
          text="What you wrote here, and the photos that you added, will be lost."
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      </Screen>
    </Form>
  );
}
