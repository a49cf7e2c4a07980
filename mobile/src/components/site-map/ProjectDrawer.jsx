import { useNavigation } from '@react-navigation/native';
import Folders from 'lucide-react-native/icons/folders';
import Layers from 'lucide-react-native/icons/layers';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Animated, Platform, Pressable, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canManage, ROLE_LABELS } from '@domain/roles';
import AlertBanner from '@/components/alerts/AlertBanner';
import Avatar from '@/components/controls/Avatar';
import IconButton from '@/components/controls/IconButton';
import Overlay from '@/components/controls/Overlay';
import { colors } from '@/styles/colors';

const WIDTH = 300;

const MANAGER_ITEMS = [
  { screen: 'AskStatus', label: 'Ask Status', icon: MessageCircleQuestionMark },
  { screen: 'ProjectEmails', label: 'Project Emails', icon: Mail },
  { screen: 'SitePlans', label: 'Site Plans', icon: Layers },
  { screen: 'Members', label: 'Members', icon: Users },
  { screen: 'ProjectForm', label: 'Edit project', icon: Pencil },
];

function Item({ icon: Icon, label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-14 flex-row items-center gap-4 px-6 active:bg-white/10">
      <Icon size={26} color={colors.white} />
      <Text className="flex-1 text-base font-bold text-white">{label}</Text>
    </Pressable>
  );
}

/** Site Map's dark side drawer. It slides in when it is mounted. */
export default function ProjectDrawer({ project, user, onClose }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [slide] = useState(() => new Animated.Value(WIDTH));

  useEffect(() => {
    Animated.timing(slide, { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [slide]);

  const closeThen = (go) => () => {
    onClose();
    go();
  };

  return (
    <Overlay transparent label="Project menu" onClose={onClose}>
      <View className="flex-1 flex-row justify-end overflow-hidden bg-black/50">
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <Animated.View style={{ width: WIDTH, backgroundColor: colors.ink, transform: [{ translateX: slide }] }}>
          <ScrollView contentContainerStyle={{ paddingTop: insets.top + 16, paddingBottom: 16 }}>
            <View className="flex-row items-center gap-3 pl-5 pr-1">
              <Avatar name={user.displayName} size={56} />
              <View className="flex-1">
                <Text numberOfLines={2} className="text-lg font-bold text-white">
                  {user.displayName}
                </Text>
                <Text className="text-sm text-muted-on-ink">{ROLE_LABELS[project.role]}</Text>
              </View>
              <IconButton onDark icon={X} label="Close" onPress={onClose} />
            </View>
            <View className="mx-6 mb-2 mt-5 gap-1 border-t border-white/20 pt-5">
              <Text className="text-sm font-semibold uppercase tracking-wider text-muted-on-ink">{project.name}</Text>
              {Boolean(project.description) && (
                <Text numberOfLines={4} className="text-sm text-muted-on-ink">
                  {project.description}
                </Text>
              )}
            </View>
            {canManage(project) &&
              MANAGER_ITEMS.map(({ screen, ...item }) => (
                <Item
                  key={screen}
                  {...item}
                  onPress={closeThen(() => navigation.navigate(screen, { projectId: project.id }))}
                />
              ))}
            <Item icon={Folders} label="All projects" onPress={closeThen(() => navigation.popTo('Projects'))} />
          </ScrollView>
          <View style={{ paddingBottom: insets.bottom }}>
            <AlertBanner />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}
