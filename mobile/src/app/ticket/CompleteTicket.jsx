import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { moveNoteInput } from '@domain/inputs/move-note';
import { LIMITS } from '@domain/limits';
import { missingInput, refuseMove } from '@domain/moves';
import { issuePhotosOf, proofOf } from '@domain/photo-rules';
import { ticketLabel } from '@domain/ticket-label';
import Field from '@/components/controls/Field';
import Form from '@/components/controls/Form';
import KeepTyping from '@/components/controls/KeepTyping';
import Labelled from '@/components/controls/Labelled';
import Notice from '@/components/controls/Notice';
import Screen from '@/components/controls/Screen';
import SubmitButton from '@/components/controls/SubmitButton';
import PhotoPicker from '@/components/photo/PhotoPicker';
import PhotoStrip from '@/components/photo/PhotoStrip';
import PhotoTile from '@/components/photo/PhotoTile';
import ReopenReason from '@/components/ticket/ReopenReason';
import WithTicket from '@/components/ticket/WithTicket';
import { usePosition } from '@/hooks/map/usePosition';
import { useNameOf } from '@/hooks/project/usePeople';
import { useKeptCompletion } from '@/hooks/ticket/useKeptCompletion';
import { useTicketWrites } from '@/hooks/ticket/useTicketWrites';

const SCHEMA = moveNoteInput('complete').loose();

function Fields({ ticket, project, member, save }) {
  const { values, setFieldValue, isSubmitting } = useFormikContext();
  const nameOf = useNameOf(project.id);
  const [isPreparing, setIsPreparing] = useState(false);
  const [before] = issuePhotosOf(ticket);
  const earlier = proofOf(ticket).filter(({ id }) => !values.photos.some((photo) => photo.id === id));
  const missing = missingInput('complete', { hasProof: values.photos.length + earlier.length > 0 });
  const obstacle = project.archived ? 'This project is archived.' : refuseMove(ticket, member, 'complete')?.message;

  function changePhotos(photos) {
    setFieldValue('photos', photos);
    // A photo may finish resizing after the screen has closed.
    save({ ...values, photos });
  }

  return (
    <Screen
      scroll
      white
      title={`Complete ${ticketLabel(ticket)}`}
      subtitle={ticket.title}
      footer={
        <>
          {!obstacle && (
            <Text className="text-center text-sm text-muted">
              {missing?.message ?? `Returns the ticket to ${nameOf(ticket.creatorId)}.`}
            </Text>
          )}
          <SubmitButton label="Submit" disabled={!isSubmitting && Boolean(missing || obstacle || isPreparing)} />
        </>
      }
    >
      {Boolean(obstacle) && !isSubmitting && (
        <Notice
          tone="warning"
          title={obstacle}
          text={values.photos.length > 0 && 'Your photos and note stay on this phone. Tap a photo to save a copy.'}
        />
      )}
      <ReopenReason ticket={ticket} nameOf={nameOf} />
      {before && (
        <View className="flex-row items-center gap-3 rounded-2xl bg-page p-2">
          <PhotoTile ticket={ticket} photo={before} label="Before photo" className="aspect-[4/3] w-[45%]" />
          <View className="flex-1">
            <Text className="text-base font-semibold text-ink">Before</Text>
            <Text className="text-sm text-body">Stand in the same place, so the two are easy to compare.</Text>
          </View>
        </View>
      )}
      {earlier.length > 0 && (
        <Labelled label="Already on the ticket">
          <PhotoStrip ticket={ticket} photos={earlier} name="Earlier photo" />
        </Labelled>
      )}
      <Labelled label="Photos of the finished work">
        <PhotoPicker
          required={Boolean(missing)}
          before={before}
          max={LIMITS.completionPhotos}
          photos={values.photos}
          onChange={changePhotos}
          onBusyChange={setIsPreparing}
        />
      </Labelled>
      <Field multiline name="note" label="Note (optional)" placeholder="What was done" />
    </Screen>
  );
}

function Completion(access) {
  const { ticket } = access;
  const navigation = useNavigation();
  const { move } = useTicketWrites();
  const kept = useKeptCompletion(ticket);
  // The GPS needs some seconds, so it starts before the camera opens.
  usePosition();
  if (!kept.ready) return <Screen white title={`Complete ${ticketLabel(ticket)}`} subtitle={ticket.title} />;

  async function submit({ photos, note }) {
    await move(ticket, 'complete', { photos, note });
    kept.clear();
    navigation.popTo('TicketDetail', { ticketId: ticket.id });
  }

  return (
    <Form schema={SCHEMA} initialValues={kept.values} onSubmit={submit}>
      <>
        <KeepTyping save={kept.save} />
        <Fields {...access} save={kept.save} />
      </>
    </Form>
  );
}

export default function CompleteTicket({ route }) {
  return <WithTicket ticketId={route.params.ticketId} title="Complete" view={Completion} />;
}
