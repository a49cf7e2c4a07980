import { Pressable, Text, View } from 'react-native';
import { alertHeadline } from '@domain/alerts';
import Avatar from '@/components/controls/Avatar';
import PriorityBadge from '@/components/ticket/PriorityBadge';
import { formatAgo } from '@/utils/dates';

export default function AlertRow({ alert, now, onPress }) {
  const isUnread = !alert.seenAt;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row gap-3 p-4 active:opacity-70 ${isUnread ? 'bg-tint' : 'bg-white'}`}
    >
      <Avatar name={alert.actorName} />
      <View className="flex-1 gap-0.5">
        <Text className="text-base text-body">{alertHeadline(alert)}</Text>
        <Text className="text-base font-bold text-ink">{alert.title}</Text>
        {Boolean(alert.note) && (
          <Text numberOfLines={3} className="text-base text-body">
            “{alert.note}”
          </Text>
        )}
        <View className="mt-1 flex-row flex-wrap items-center gap-2">
          <PriorityBadge priority={alert.priority} />
          <Text numberOfLines={1} className="shrink text-sm text-muted">
            {formatAgo(alert.at, now)} · {alert.projectName}
          </Text>
        </View>
      </View>
      {isUnread && <View accessible role="img" aria-label="Unread" className="mt-2 h-3 w-3 rounded-full bg-link" />}
    </Pressable>
  );
}
