import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';

const PADDED = { padding: 16 };

// New rows come at the top, where FlashList's default would leave them out of sight.
const SHOW_NEW_ROWS = { disabled: true };

const Gap = () => <View className="h-3" />;

const Line = () => <View className="h-px bg-line" />;

/** Rows that have an `id`, or `empty` in their place. `cards` spaces them on the page; `query` adds pull to refresh. */
export default function List({ data, empty, cards, query, ...props }) {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  if (data.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {empty}
      </ScrollView>
    );
  }

  function refresh() {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  }

  return (
    <FlashList
      data={data}
      keyExtractor={({ id }) => id}
      contentContainerStyle={cards ? PADDED : undefined}
      ItemSeparatorComponent={cards ? Gap : Line}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      {...(query && { refreshing: refreshing && online, onRefresh: refresh })}
      {...props}
    />
  );
}
