import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { Text, View } from 'react-native';
import { distanceBetween } from '@domain/geometry';
import Badge from '@/components/controls/Badge';
import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Photo from '@/components/photo/Photo';
import { colors } from '@/styles/colors';
import { formatDistance } from '@/utils/distances';

function sizeOf({ swLat, swLng, neLat, neLng }) {
  const to = (corner) => formatDistance(distanceBetween({ lat: swLat, lng: swLng }, corner));
  return `${to({ lat: swLat, lng: neLng })} × ${to({ lat: neLat, lng: swLng })}`;
}

export default function PlanCard({ plan, isActive, readOnly, isActivating, onAlign, onActivate, onDelete }) {
  return (
    <View role="group" aria-label={plan.name} className="gap-3 rounded-2xl bg-white p-4">
      <View className="flex-row gap-3">
        <Photo photo={{ thumbnailUrl: plan.thumbnailUrl }} className="h-20 w-28 rounded-xl border border-line" />
        <View className="flex-1 gap-1">
          <Text className="text-lg font-semibold leading-6 text-ink">{plan.name}</Text>
          <Text className="text-sm text-muted">{sizeOf(plan)}</Text>
          {isActive && <Badge icon={Check} label="Active" color={colors.success} ground={colors['success-pale']} />}
        </View>
      </View>
      {!readOnly && (
        <View className="flex-row items-center gap-2">
          <Button className="grow" variant="secondary" label="Align" onPress={onAlign} />
          {!isActive && (
            <Button className="grow" variant="secondary" label="Make active" busy={isActivating} onPress={onActivate} />
          )}
          <IconButton icon={Trash} color={colors.danger} label={`Delete ${plan.name}`} onPress={onDelete} />
        </View>
      )}
    </View>
  );
}
