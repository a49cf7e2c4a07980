import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import KeptPhoto from '@/components/photo/KeptPhoto';
import { useNameOf } from '@/hooks/project/usePeople';
import { isMendable } from '@/services/outbox/refusedItems';
import { colors } from '@/styles/colors';
import { describeChanges } from '@/utils/ticketChanges';
import { nameOfItem, progressOfItem } from './itemWords';

const ICONS = { waiting: Clock, sending: CloudUpload, blocked: CirclePause, refused: CircleAlert };

function Changes({ projectId, conflict: { before, after } }) {
  const changes = describeChanges(before, after, useNameOf(projectId)).join(' ');
  return (
    <Text className="rounded-xl bg-tint p-3 text-base text-ink">
      {changes || 'Open the ticket to see its timeline.'}
    </Text>
  );
}

export default function QueuedItem({ item, online, canRetry, onEdit, onRetry, onDiscard }) {
  const { op, payload, state } = item;
  const isRefused = state === 'refused';
  const Icon = ICONS[state];
  const typed = payload.note ?? payload.text;
  return (
    <View className="gap-3 border-t border-line py-3">
      <View className="flex-row items-center gap-3">
        <Icon size={22} color={isRefused ? colors.danger : colors.muted} />
        <View className="flex-1 gap-0.5">
          <Text className="text-base font-semibold text-ink">{nameOfItem(item)}</Text>
          {Boolean(typed) && (
            <Text selectable numberOfLines={isRefused ? undefined : 2} className="text-base text-body">
              “{typed}”
            </Text>
          )}
          <Text className={isRefused ? 'text-base text-danger' : 'text-sm text-muted'}>
            {progressOfItem(item, online)}
          </Text>
        </View>
        {op === 'photo' && <KeptPhoto photo={payload} label="Kept photo" className="h-14 w-14 rounded-xl" />}
      </View>
      {item.conflict && <Changes {...item} />}
      {isRefused && (
        <View className="flex-row flex-wrap gap-2">
          {canRetry && isMendable(item) && <Button className="grow" label="Edit" onPress={() => onEdit(item)} />}
          {canRetry && (
            <Button
              className="grow"
              variant={isMendable(item) ? 'secondary' : 'primary'}
              label="Retry"
              onPress={() => onRetry(item)}
            />
          )}
          <Button className="grow" variant="danger" label="Discard" onPress={() => onDiscard(item)} />
        </View>
      )}
    </View>
  );
}
