import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import { canManage } from '@domain/roles';
import Avatar from '@/components/controls/Avatar';
import { useSession } from '@/contexts/SessionContext';
import { colors } from '@/styles/colors';
import ProjectDrawer from './ProjectDrawer';

/** The right of Site Map's header: a manager's way to Ask Status, and the drawer. */
export default function SiteMapActions({ project }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {canManage(project) && (
        <Pressable
          role="button"
          aria-label="Ask about status"
          onPress={() => navigation.navigate('AskStatus', { projectId: project.id })}
          className="h-12 w-12 items-center justify-center active:opacity-50"
        >
          <MessageCircleQuestionMark size={22} color={colors.white} />
          <Text allowFontScaling={false} className="text-xs font-semibold text-white">
            Ask
          </Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label="Project menu"
        onPress={() => setOpen(true)}
        className="h-12 flex-row items-center gap-1.5 px-2 active:opacity-50"
      >
        <Avatar name={user.displayName} size={28} />
        <Menu size={24} color={colors.white} />
      </Pressable>
      {isOpen && <ProjectDrawer project={project} user={user} onClose={() => setOpen(false)} />}
    </>
  );
}
