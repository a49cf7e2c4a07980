import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { Text, View } from 'react-native';
import PhotoStrip from '@/components/photo/PhotoStrip';
import { statusColors } from '@/styles/colors';
import { statusIcons } from '@/styles/status';
import { timelineOf } from '@/utils/ticketHistory';
import EntryTime from './EntryTime';
import { deedOf } from './eventWording';
import Quote from './Quote';
import Section from './Section';

const NOT_MOVES = { edit: Pencil, photos: Camera };

function Entry({ ticket, entry, nameOf, isLast }) {
  const Icon = NOT_MOVES[entry.action] ?? statusIcons[entry.toStatus];
  const { strong, pale } = statusColors[NOT_MOVES[entry.action] ? 'draft' : entry.toStatus];
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full" style={{ backgroundColor: pale }}>
          <Icon size={16} color={strong} strokeWidth={2.5} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 gap-2 pt-1 ${isLast ? '' : 'pb-4'}`}>
        <View>
          <Text className="text-base text-body">
            <Text className="font-semibold text-ink">{nameOf(entry.actorId)}</Text> {deedOf(entry, nameOf)}
          </Text>
          <EntryTime entry={entry} />
        </View>
        {Boolean(entry.note) && <Quote text={entry.note} />}
        <PhotoStrip ticket={ticket} photos={entry.photos} name={`Round ${entry.photos[0]?.round} photo`} />
      </View>
    </View>
  );
}

export default function Timeline({ ticket, nameOf }) {
  const entries = timelineOf(ticket);
  if (entries.length === 0) return null;
  return (
    <Section title="Timeline">
      <View>
        {entries.map((entry, index) => (
          <Entry key={entry.id} ticket={ticket} entry={entry} nameOf={nameOf} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Section>
  );
}
