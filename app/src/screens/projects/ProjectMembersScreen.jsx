import { canRemoveProjectMember } from '@intray/rules/projects/members.js';
import { useState } from 'react';
import Avatar from '../../components/common/Avatar';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import StatePill from '../../components/common/StatePill';
import AddProjectMembersSheet from '../../components/projects/AddProjectMembersSheet';
import { useCachedData } from '../../hooks/useCachedData';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { projectStore, removeProjectMember } from '../../store/projectStore';
import { useCurrentMember } from '../../store/sessionStore';

const ProjectMembersScreen = ({ route }) => {
  const source = useCachedData(projectStore, route.params.id);
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <IconButton
      variant="primary"
      icon="account-plus"
      label="Add members"
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen title="Members" subtitle={source.data?.name} actions={source.data && addButton}>
      <Loaded source={source}>
        {(project) => (
          <ScrollBody onRefresh={source.refresh}>
            <RowGroup>
              {project.memberIds.map((memberId) => (
                <ProjectMemberRow key={memberId} project={project} memberId={memberId} />
              ))}
            </RowGroup>
            {isAdding ? (
              <AddProjectMembersSheet project={project} onClose={() => setIsAdding(false)} />
            ) : null}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
};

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
    <ListRow
      title={member.name}
      subtitle={describeMember(member)}
      leading={<Avatar name={member.name} />}
      trailing={memberId === project.createdBy ? <StatePill label="Creator" tone="brand" /> : null}
      onPress={() => openScreen('Member', { id: memberId })}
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
