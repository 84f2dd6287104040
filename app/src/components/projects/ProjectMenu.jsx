import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { goBackIfFocused, openScreen } from '../../services/navigation';
import { removeProjectMember, renameProject } from '../../store/projectStore';
import { useCurrentMember } from '../../store/sessionStore';
import MenuButton from '../common/MenuButton';
import NameSheet from '../common/NameSheet';

const ProjectMenu = ({ project: { id, name, memberIds } }) => {
  const navigation = useNavigation();
  const currentMember = useCurrentMember();
  const [isRenaming, setIsRenaming] = useState(false);

  const confirmation = {
    title: 'Leave this project?',
    message:
      memberIds.length === 1
        ? 'You are its last member, so it is deleted with all its tasks and comments.'
        : 'You will no longer see it, and your open tasks become unassigned.',
    confirmLabel: 'Leave',
    icon: 'logout',
  };
  const [leaveProject] = useConfirmedAction(confirmation, async () => {
    await removeProjectMember(id, currentMember.id);
    goBackIfFocused(navigation);
  });

  return (
    <>
      <MenuButton
        label="Project options"
        title={name}
        actions={[
          {
            label: 'Members',
            icon: 'account-multiple-outline',
            onPress: () => openScreen('ProjectMembers', { id }),
          },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: 'Leave project', icon: 'logout', tone: 'danger', onPress: leaveProject },
        ]}
      />
      {isRenaming ? (
        <NameSheet
          title="Rename project"
          initialName={name}
          onSubmit={(newName) => renameProject(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      ) : null}
    </>
  );
};

export default ProjectMenu;
