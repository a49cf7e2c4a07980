export const STATUS_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  in_progress: 'In progress',
  completed: 'Completed',
  accepted: 'Accepted',
  reopened: 'Reopened',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

export const STATUSES = Object.keys(STATUS_LABELS);

/** The work itself is still to be done, so it can run late. */
export const UNFINISHED_STATUSES = ['sent', 'in_progress', 'reopened', 'declined'];

export const OPEN_STATUSES = [...UNFINISHED_STATUSES, 'completed'];

export const LIVE_STATUSES = ['draft', ...OPEN_STATUSES];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** Not closed: a draft, or open. */
export const isLive = ({ status }) => LIVE_STATUSES.includes(status);

/** The work is still to be done, whether or not it has been sent. */
export const isStillToDo = ({ status }) => status === 'draft' || UNFINISHED_STATUSES.includes(status);

export const isAwaitingReview = ({ status }) => status === 'completed';

/** `today` is the reader's calendar date, YYYY-MM-DD. */
export const isOverdue = ({ status, dueDate }, today) =>
  UNFINISHED_STATUSES.includes(status) && Boolean(dueDate) && dueDate < today;
