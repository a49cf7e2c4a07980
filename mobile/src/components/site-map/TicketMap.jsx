import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';
import Sheet from '@/components/controls/Sheet';
import Crosshair from '@/components/map/Crosshair';
import MapButton from '@/components/map/MapButton';
import { MAX_ZOOM, PIN_SHAPE } from '@/components/map/mapLook';
import MapToolbar from '@/components/map/MapToolbar';
import PlanMap from '@/components/map/PlanMap';
import TicketCard from '@/components/ticket/TicketCard';
import { counted } from '@/utils/counted';
import { inReadingOrder } from '@/utils/readingOrder';

// A few tickets are quicker to pick from a list than to zoom in on.
const LISTED_AT_ONCE = 5;

/** Site Map's map. `aim` is from usePinAim; without `onPin` it has no crosshair. */
export default function TicketMap({ projectId, tickets, focus, aim, onPin, onShowList, onReady }) {
  const navigation = useNavigation();
  const [stackedIds, setStackedIds] = useState(null);
  const stacked = stackedIds ? tickets.filter(({ id }) => stackedIds.has(id)).sort(inReadingOrder) : [];

  function openTicket({ id }) {
    setStackedIds(null);
    navigation.navigate('TicketDetail', { ticketId: id });
  }

  function openGroup(members, view) {
    if (members.length <= LISTED_AT_ONCE || view.zoom > MAX_ZOOM - 1) {
      return setStackedIds(new Set(members.map(({ id }) => id)));
    }
    aim.aimByHand();
    aim.map.current.show(members, { margin: PIN_SHAPE.height });
  }

  return (
    <>
      <PlanMap
        ref={aim.map}
        interactive
        {...{ projectId, tickets, focus }}
        position={aim.position}
        onReady={onReady}
        onGesture={aim.aimByHand}
        onLongPress={onPin}
        onPressTicket={openTicket}
        onPressGroup={openGroup}
      />
      {onPin && !aim.isAtMe && <Crosshair />}
      <MapToolbar map={aim.map} isFollowing={aim.isFollowing} onLocate={aim.follow} onShowAll={aim.showAll}>
        {onShowList && <MapButton icon={List} label="List" text="List" onPress={onShowList} />}
      </MapToolbar>
      <Sheet
        visible={stacked.length > 0}
        title={`${counted(stacked.length, 'ticket')} here`}
        onClose={() => setStackedIds(null)}
      >
        {stacked.map((ticket) => (
          <View key={ticket.id} className="rounded-2xl border border-line">
            <TicketCard ticket={ticket} onPress={() => openTicket(ticket)} />
          </View>
        ))}
      </Sheet>
    </>
  );
}
