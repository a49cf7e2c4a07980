import { MOVE_WORDING } from '@/components/ticket/moveWording';
import { counted } from '@/utils/counted';

const FIELD_NAMES = { dueDate: 'due date', lat: 'pin', lng: 'pin', planId: 'plan', assigneeId: 'contractor' };

/** What a timeline entry says after its actor's name. */
export function deedOf({ action, assigneeId, changedFields, photos }, nameOf) {
  if (action === 'photos') return `added ${counted(photos.length, 'photo')}`;
  if (action === 'edit') {
    const names = [...new Set((changedFields ?? []).map((field) => FIELD_NAMES[field] ?? field))];
    return names.length > 0 ? `changed the ${names.join(', ').replace(/, (?=[^,]*$)/, ' and ')}` : 'edited it';
  }
  const { deed } = MOVE_WORDING[action];
  return action === 'send' || action === 'reassign' ? `${deed} ${nameOf(assigneeId)}` : deed;
}
