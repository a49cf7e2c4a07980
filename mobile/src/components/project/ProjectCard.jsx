import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, Text, View } from 'react-native';
import { ROLE_LABELS } from '@domain/roles';
import Badge from '@/components/controls/Badge';
import { colors } from '@/styles/colors';
import { counted } from '@/utils/counted';

export default function ProjectCard({ project, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl bg-white p-4 active:bg-tint"
    >
      <View className="flex-1 gap-1">
        <Text className="text-lg font-bold text-ink">{project.name}</Text>
        {Boolean(project.description) && (
          <Text numberOfLines={2} className="text-base text-body">
            {project.description}
          </Text>
        )}
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Badge label={ROLE_LABELS[project.role]} color={colors.body} ground={colors.page} />
          <Badge label={counted(project.openTickets, 'open ticket')} color={colors.ink} ground={colors.tint} />
          {project.archived && (
            <Badge icon={Archive} label="Archived" color={colors.warning} ground={colors['warning-pale']} />
          )}
        </View>
      </View>
      <ChevronRight size={22} color={colors.muted} />
    </Pressable>
  );
}
