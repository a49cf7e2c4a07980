import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { View } from 'react-native';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import List from '@/components/controls/List';
import QueryState from '@/components/controls/QueryState';
import TicketCard from '@/components/ticket/TicketCard';
import { inReadingOrder } from '@/utils/readingOrder';

const renderCard = ({ item }) => <TicketCard ticket={item} />;

/** The map's tickets as a list, laid over it so that the map keeps its place. */
export default function TicketList({ query, filters }) {
  const sorted = useMemo(() => [...filters.shown].sort(inReadingOrder), [filters.shown]);
  const empty = filters.chosen.length ? (
    <EmptyState icon={MapPin} title="No tickets match these filters">
      <Button variant="secondary" label="Show all" onPress={filters.clear} />
    </EmptyState>
  ) : (
    <EmptyState icon={MapPin} title="No tickets yet" text="Tickets that are pinned on the map are listed here." />
  );
  return (
    <View className="absolute inset-0 bg-page">
      <View className="w-full max-w-2xl flex-1 self-center">
        <QueryState query={query}>
          {() => <List cards data={sorted} query={query} empty={empty} renderItem={renderCard} />}
        </QueryState>
      </View>
    </View>
  );
}
