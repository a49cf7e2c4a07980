import { useFormikContext } from 'formik';
import { LIMITS } from '@domain/limits';
import Field from '@/components/controls/Field';
import Notice from '@/components/controls/Notice';
import ContractorField from './ContractorField';
import DueDateField from './DueDateField';
import PhotosField from './PhotosField';
import PinField from './PinField';
import PriorityField from './PriorityField';

// Text is counted near its limit rather than cut at it, so that nothing pasted is lost unseen.
const countNear = (text, max) => (text.length > max * 0.8 ? `${text.length} of ${max} characters` : undefined);

/** What a ticket needs comes first, so that most are sent without scrolling. */
export default function TicketFields({ source: { project, ticket, item }, planId, choices, canSend, onBusyChange }) {
  const { values } = useFormikContext();
  return (
    <>
      {item && <Notice tone="danger" title="Not sent" text={item.lastError} />}
      <PinField projectId={project.id} planId={planId} ticket={ticket} />
      <Field
        name="title"
        label="Title"
        placeholder="What is wrong?"
        returnKeyType="done"
        hint={countNear(values.title, LIMITS.title.max)}
      />
      {canSend && <ContractorField project={project} choices={choices} />}
      <PhotosField attached={ticket?.photos.filter(({ kind }) => kind === 'issue') ?? []} onBusyChange={onBusyChange} />
      <PriorityField />
      <DueDateField />
      <Field
        name="description"
        label="Description (optional)"
        multiline
        hint={countNear(values.description, LIMITS.description)}
      />
    </>
  );
}
