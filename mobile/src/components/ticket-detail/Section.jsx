import { View } from 'react-native';
import Heading from '@/components/controls/Heading';

/** A white card of Ticket Detail. */
export default function Section({ title, children }) {
  return (
    <View role={title && 'region'} aria-label={title} className="gap-3 rounded-2xl bg-white p-4">
      {Boolean(title) && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
