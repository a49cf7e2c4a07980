import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Text, View } from 'react-native';
import { distanceFromPin, doubtsAbout } from '@domain/photo-evidence';
import { colors } from '@/styles/colors';
import { capitalised } from '@/utils/capitalised';
import { formatMoment } from '@/utils/dates';
import { formatDistance } from '@/utils/distances';

const PREDATED = { send: 'sent', reopen: 'reopened', reassign: 'reassigned' };

function doubtPhrases(photo, ticket) {
  const { far, predates } = doubtsAbout(photo, ticket);
  return [far && 'far from the pin', predates && `before the ticket was ${PREDATED[predates]}`].filter(Boolean);
}

/** When a photo was taken and how far from the pin, with any doubt that this raises. */
export default function PhotoFacts({ photo, ticket, onDark }) {
  const distance = distanceFromPin(photo, ticket);
  const doubts = doubtPhrases(photo, ticket);
  const text = `text-sm ${onDark ? 'text-muted-on-ink' : 'text-muted'}`;
  return (
    <View>
      <Text className={text}>{photo.takenAt ? capitalised(formatMoment(photo.takenAt)) : 'Time not recorded'}</Text>
      <Text className={text}>
        {distance === null ? 'Place not recorded' : `${formatDistance(distance)} from the pin`}
      </Text>
      {doubts.length > 0 && (
        <View className="mt-1 flex-row items-center gap-1.5 self-start rounded-lg bg-warning-pale px-2 py-1">
          <View>
            <TriangleAlert size={16} color={colors.warning} />
          </View>
          <Text className="shrink text-sm font-semibold text-warning">Taken {doubts.join(', and ')}</Text>
        </View>
      )}
    </View>
  );
}
