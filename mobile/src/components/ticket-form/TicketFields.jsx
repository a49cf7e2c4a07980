import { useFormikContext } from 'formik';
import { LIMITS } from '@domain/limits';
import { issuePhotosOf } from '@domain/photo-rules';
import Field from '@/components/controls/Field';
import Notice from '@/components/controls/Notice';
import ContractorField from './ContractorField';
import DueDateField from './DueDateField';
import PhotosField from './PhotosField';
import PinField from './PinField';
import PriorityField from './PriorityField';

// Text is counted near its limit rather than cut at it, so that nothing pasted is lost unseen.
const countNear = (text, max) => (text.length > max * 0.8 ? `${text.length} of ${max} characters` : undefined);

/** What a ticket needs comes first, so that most are sent without scrolling. A copy needs only its contractor. */
export default function TicketFields({ source, planId, choices, canSend, onBusyChange }) {
  const { project, ticket, original, item } = source;
  const { values } = useFormikContext();
  const contractor = canSend && <ContractorField project={project} choices={choices} />;
  return (
    <>
      {item && <Notice tone="danger" title="Not sent" text={item.lastError} />}
      {original && contractor}
      <PinField projectId={project.id} planId={planId} ticket={ticket} exceptId={(ticket ?? original)?.id} />
      <Field
        name="title"
        label="Title"
        placeholder="What is wrong?"
        returnKeyType="done"
        hint={countNear(values.title, LIMITS.title.max)}
      />
      {!original && contractor}
      <PhotosField attached={ticket ? issuePhotosOf(ticket) : []} onBusyChange={onBusyChange} />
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
