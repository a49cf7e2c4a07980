import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import X from 'lucide-react-native/icons/x';

/** How each move looks. `deed` follows a name in the timeline, and `sheet` is what it asks before it is made. */
export const MOVE_WORDING = {
  send: { icon: Send, deed: 'sent it to' },
  start: { icon: Hammer, deed: 'started work' },
  complete: { icon: Camera, deed: 'completed it' },
  accept: { icon: Check, deed: 'accepted the work' },
  reassign: { icon: UserRoundPen, deed: 'reassigned it to' },
  decline: {
    icon: X,
    deed: 'declined it',
    sheet: {
      title: 'Why are you declining?',
      text: 'The ticket goes back to its sender with your reason.',
      field: { name: 'note', label: 'Reason' },
      submit: { label: 'Decline ticket' },
    },
  },
  reopen: {
    icon: RotateCcw,
    deed: 'reopened it',
    sheet: {
      title: 'What still needs doing?',
      text: 'The contractor gets your reason, and must return a new photo.',
      field: { name: 'note', label: 'Reason' },
      submit: { label: 'Reopen ticket' },
    },
  },
  cancel: {
    icon: Ban,
    label: 'Cancel ticket',
    deed: 'cancelled it',
    sheet: {
      title: 'Cancel this ticket?',
      text: 'It closes for good. If a contractor has it, they are told.',
      field: { name: 'note', label: 'Reason (optional)', autoFocus: false },
      submit: { label: 'Yes, cancel it', variant: 'danger' },
    },
  },
};
