import { canRemoveProjectMember } from '@intray/rules/projects/members.js';
import IconButton from '../../components/common/IconButton';
import RowGroup from '../../components/common/RowGroup';
import ScrollBody from '../../components/common/ScrollBody';
import StatePill from '../../components/common/StatePill';
import MemberListScreen from '../../components/org/MemberListScreen';
import ProfileLinkRow from '../../components/org/ProfileLinkRow';
import AddProjectMembersSheet from '../../components/projects/AddProjectMembersSheet';
import { useCachedData } from '../../hooks/useCachedData';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDirectory } from '../../store/directoryStore';
import { projectStore, removeProjectMember } from '../../store/projectStore';
import { useCurrentMember } from '../../store/sessionStore';

const ProjectMembersScreen = ({ route }) => (
  <MemberListScreen
    source={useCachedData(projectStore, route.params.id)}
    renderAddSheet={(project, onClose) => (
      <AddProjectMembersSheet project={project} onClose={onClose} />
    )}
  >
    {(project) => (
      <ScrollBody onRefresh={() => projectStore.refresh(project.id)}>
        <RowGroup>
          {project.memberIds.map((memberId) => (
            <ProjectMemberRow key={memberId} project={project} memberId={memberId} />
          ))}
        </RowGroup>
      </ScrollBody>
    )}
  </MemberListScreen>
);

const ProjectMemberRow = ({ project, memberId }) => {
  const { getMember, describeMember } = useDirectory();
  const actorId = useCurrentMember().id;
  const member = getMember(memberId);
  const isRemovable = memberId !== actorId && canRemoveProjectMember(project, actorId, memberId);

  const confirmation = {
    title: `Remove ${member.name}?`,
    message: 'They will no longer see this project, and their open tasks become unassigned.',
    confirmLabel: 'Remove',
    icon: 'account-remove-outline',
  };
  const [removeMember] = useConfirmedAction(confirmation, () =>
    removeProjectMember(project.id, memberId),
  );

  return (
    <ProfileLinkRow
      memberId={memberId}
      subtitle={describeMember(member)}
      trailing={memberId === project.createdBy ? <StatePill label="Creator" tone="brand" /> : null}
      accessory={
        isRemovable ? (
          <IconButton
            variant="plain"
            icon="close"
            label={`Remove ${member.name}`}
            onPress={removeMember}
          />
        ) : null
      }
    />
  );
};

export default ProjectMembersScreen;
