import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import { issuePhotosOf, proofOf } from '@domain/photo-rules';
import { ticketLabel } from '@domain/ticket-label';
import EmptyState from '@/components/controls/EmptyState';
import Screen from '@/components/controls/Screen';
import PhotoComparison from '@/components/photo/PhotoComparison';
import MoveControl from '@/components/ticket/MoveControl';
import WithTicket from '@/components/ticket/WithTicket';

function Comparison({ ticket, steps, photoId }) {
  const navigation = useNavigation();

  const round = ticket.photos.find(({ id, kind }) => id === photoId && kind === 'completion')?.round ?? ticket.round;
  const sides = [
    { name: 'Before', photos: issuePhotosOf(ticket) },
    { name: 'After', photos: proofOf(ticket, round) },
  ].filter(({ photos }) => photos.length > 0);
  const isPair = sides.length === 2;
  const canJudge = steps.next === 'accept' && round === ticket.round;

  return (
    <Screen
      wide
      title={`${isPair ? 'Before and after' : 'Photos'}${round < ticket.round ? `, round ${round}` : ''}`}
      subtitle={`${ticketLabel(ticket)} · ${ticket.title}`}
      footer={
        canJudge && (
          <View className="flex-row gap-2">
            <MoveControl
              ticket={ticket}
              action="reopen"
              variant="secondary"
              className="flex-1"
              onDone={navigation.goBack}
            />
            <MoveControl ticket={ticket} action="accept" className="flex-1" onDone={navigation.goBack} />
          </View>
        )
      }
    >
      {sides.length === 0 ? (
        <EmptyState
          icon={ImageOff}
          title="No photos to show"
          text="Photos that are added to this ticket appear here."
        />
      ) : (
        <PhotoComparison ticket={ticket} sides={sides} photoId={photoId} />
      )}
    </Screen>
  );
}

export default function ComparePhotos({ route }) {
  return <WithTicket {...route.params} title="Photos" view={Comparison} />;
}
