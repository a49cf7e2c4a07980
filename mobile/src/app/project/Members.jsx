import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { canTakeTickets, isOwner, ROLE_LABELS, ROLES } from '@domain/roles';
import Avatar from '@/components/controls/Avatar';
import Badge from '@/components/controls/Badge';
import Button from '@/components/controls/Button';
import Group from '@/components/controls/Group';
import Notice from '@/components/controls/Notice';
import QueryState from '@/components/controls/QueryState';
import Row from '@/components/controls/Row';
import Screen from '@/components/controls/Screen';
import InviteSheet from '@/components/member/InviteSheet';
import MemberSheet from '@/components/member/MemberSheet';
import SetUpButton from '@/components/project/SetUpButton';
import { useMembers } from '@/hooks/project/useMembers';
import { useProject } from '@/hooks/project/useProjects';
import { useSetUpStep } from '@/hooks/project/useSetUpStep';
import { colors } from '@/styles/colors';

const byName = (one, other) => one.displayName.localeCompare(other.displayName);

function MemberRow({ membership, project, onChoose }) {
  const owns = isOwner(project, membership);
  const tag = owns ? 'Owner' : membership.status === 'invited' && 'Invited';
  const isChangeable = !owns && !project.archived;
  return (
    <Row
      leading={<Avatar name={membership.displayName} size={40} />}
      title={membership.displayName}
      detail={membership.invitedEmail}
      trailing={
        tag ? (
          <View className="flex-row items-center gap-1">
            <Badge label={tag} color={colors.body} ground={colors.page} />
            {isChangeable && <ChevronRight size={20} color={colors.muted} />}
          </View>
        ) : undefined
      }
      onPress={isChangeable ? () => onChoose(membership) : undefined}
    />
  );
}

export default function Members({ route }) {
  const { projectId } = route.params;
  const { data: project } = useProject(projectId);
  const query = useMembers(projectId);
  const [isInviting, setInviting] = useState(false);
  const [chosen, setChosen] = useState(null);
  const step = useSetUpStep(projectId);
  // A project that has just gone reaches this screen a moment before ManagersOnly replaces it.
  if (!project) return null;

  const lacksContractor = query.data && !query.data.some(canTakeTickets);
  const leadsOn = Boolean(query.data && !lacksContractor && step && step !== 'contractor');

  const footer = (
    <>
      <Button
        variant={leadsOn ? 'secondary' : 'primary'}
        icon={UserPlus}
        label="Invite"
        onPress={() => setInviting(true)}
      />
      {leadsOn && <SetUpButton projectId={projectId} step={step} />}
    </>
  );

  const groupOf = (role, members) =>
    members.length > 0 && (
      <Group key={role} title={`${ROLE_LABELS[role]}s`}>
        {members.map((membership) => (
          <MemberRow key={membership.id} membership={membership} project={project} onChoose={setChosen} />
        ))}
      </Group>
    );

  return (
    <Screen scroll title="Members" subtitle={project.name} footer={!project.archived && footer}>
      {project.archived && <Notice text="This project is archived, so its members cannot be changed." />}
      <QueryState query={query}>
        {(members) => ROLES.map((role) => groupOf(role, members.filter((member) => member.role === role).sort(byName)))}
      </QueryState>
      {lacksContractor && !project.archived && (
        <Notice text="Tickets go to contractors. Invite one, and you can send them work straight away." />
      )}
      <InviteSheet projectId={projectId} visible={isInviting} onClose={() => setInviting(false)} />
      {chosen && <MemberSheet membership={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
