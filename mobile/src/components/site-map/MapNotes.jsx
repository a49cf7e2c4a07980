import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Satellite from 'lucide-react-native/icons/satellite-dish';
import { View } from 'react-native';
import { isInside } from '@domain/geometry';
import { canManage } from '@domain/roles';
import MapNote from '@/components/map/MapNote';
import { usePosition } from '@/hooks/map/usePosition';
import { useImageUri } from '@/hooks/photo/useImageUri';
import { useUnfinishedTicket } from '@/hooks/ticket-form/useUnfinishedTicket';
import { useOnline } from '@/hooks/useOnline';

/** What Site Map has to say about the tickets, the plan and the position. */
export default function MapNotes({ project, plan, canPin, query, isLocating }) {
  const navigation = useNavigation();
  const online = useOnline();
  const { position } = usePosition();
  const image = useImageUri({ url: plan?.overlayUrl });
  const unfinished = useUnfinishedTicket({ projectId: project.id }).saved;
  const open = (screen, label) => ({ label, onPress: () => navigation.navigate(screen, { projectId: project.id }) });

  return (
    <View className="absolute inset-x-3 top-3 items-center gap-2" pointerEvents="box-none">
      {!query.data && (
        <MapNote
          icon={CloudDownload}
          text={
            !online
              ? 'The tickets load when you have signal'
              : query.error
                ? "The tickets didn't load"
                : 'Loading the tickets…'
          }
          action={online && query.error && { label: 'Try again', onPress: () => query.refetch() }}
        />
      )}
      {!project.activePlanId && (
        <MapNote
          icon={ImageOff}
          text="No site plan uploaded"
          action={canManage(project) && canPin && open('SitePlans', 'Add one')}
        />
      )}
      {Boolean(project.activePlanId) && !image && (
        <MapNote
          icon={ImageOff}
          text={online ? 'Loading the site plan…' : 'The site plan loads when you have signal'}
        />
      )}
      {plan && position && !isInside(position, plan) && <MapNote icon={MapPinOff} text="You are off the plan area" />}
      {isLocating && <MapNote icon={Satellite} text="Finding your position…" />}
      {canPin && Boolean(unfinished) && (
        <MapNote
          icon={PencilLine}
          text={`Unfinished: ${unfinished.values.title || 'a ticket'}`}
          action={open('NewTicket', 'Continue')}
        />
      )}
    </View>
  );
}
