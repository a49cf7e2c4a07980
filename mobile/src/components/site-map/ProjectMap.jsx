import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { canCreateTickets, canPinIn } from '@domain/roles';
import Button from '@/components/controls/Button';
import Screen from '@/components/controls/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useAddRequest } from '@/hooks/map/useAddRequest';
import { usePinAim } from '@/hooks/map/usePinAim';
import { useTicketFilters } from '@/hooks/map/useTicketFilters';
import { useActivePlan } from '@/hooks/plan/usePlans';
import { useProjectTickets } from '@/hooks/ticket/useTickets';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import FilterChips from './FilterChips';
import LocationBanner from './LocationBanner';
import MapNotes from './MapNotes';
import PinButton from './PinButton';
import SavedTicket from './SavedTicket';
import SiteMapActions from './SiteMapActions';
import TicketList from './TicketList';
import TicketMap from './TicketMap';

const NO_TICKETS = [];

/** Site Map for one project. `savedId` is the ticket that was just sent or saved. */
export default function ProjectMap({ project, savedId }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const plan = useActivePlan(project.id);
  const query = useProjectTickets(project.id);
  const tickets = query.data ?? NO_TICKETS;
  const filters = useTicketFilters(tickets, user.id);
  const aim = usePinAim(plan);
  const [isListed, setListed] = useState(false);
  const [isDrawn, setDrawn] = useState(false);
  const canPin = canPinIn(project);

  const saved = savedId && tickets.find(({ id }) => id === savedId);
  const pin = (point = aim.point()) => navigation.navigate('NewTicket', { projectId: project.id, ...point });

  const isReady = isDrawn && Boolean(plan || !project.activePlanId);
  const isAdding = useAddRequest({ isReady, awaitsFix: aim.awaitsFix, onAdd: () => canPin && pin() });

  // What the user was sent here to see must not be hidden by an earlier filter.
  const reveal = useEffectEvent(() => {
    filters.clear();
    setListed(false);
  });
  useEffect(() => void (savedId && reveal()), [savedId]);

  useAndroidBack(isListed, () => setListed(false));

  const footer = isListed ? (
    <Button variant="secondary" icon={MapIcon} label="Back to the map" onPress={() => setListed(false)} />
  ) : (
    canPin && <PinButton aim={aim} busy={isAdding} onPress={() => pin()} />
  );

  return (
    <Screen
      wide
      title={project.name}
      subtitle={project.archived ? 'Archived, read-only' : plan?.name}
      actions={<SiteMapActions project={project} />}
      footer={footer}
    >
      {saved && <SavedTicket ticket={saved} />}
      <FilterChips filters={filters} mineFirst={!canCreateTickets(project)} />
      {!isListed && <LocationBanner />}
      <View className="flex-1">
        <View aria-hidden={isListed} className={`flex-1 ${isListed ? 'web:invisible' : ''}`}>
          <TicketMap
            projectId={project.id}
            tickets={filters.shown}
            aim={aim}
            onPin={canPin ? pin : undefined}
            onShowList={() => setListed(true)}
            onReady={() => setDrawn(true)}
          />
          <MapNotes {...{ project, plan, canPin, query }} isLocating={aim.awaitsFix && (aim.isFollowing || isAdding)} />
        </View>
        {isListed && <TicketList query={query} filters={filters} />}
      </View>
    </Screen>
  );
}
