import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hammer from 'lucide-react-native/icons/hammer';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';

/** Colour alone fails in glare, so each status has a shape too. */
export const statusIcons = {
  draft: Pencil,
  sent: Send,
  in_progress: Hammer,
  completed: ClipboardCheck,
  accepted: Check,
  reopened: RotateCcw,
  declined: X,
  cancelled: Ban,
};
