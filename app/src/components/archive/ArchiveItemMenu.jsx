import { useState } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { showToast } from '../../services/toasts';
import { deleteArchiveItem, moveArchiveItem } from '../../store/archiveStore';
import { useCurrentMember } from '../../store/sessionStore';
import MenuButton from '../common/MenuButton';
import ArchiveFolderSheet from './ArchiveFolderSheet';
import ShareWithMembersSheet from './ShareWithMembersSheet';

/** Share, move and delete. It renders nothing for an item that belongs to someone else. */
const ArchiveItemMenu = ({ item, variant, onDeleted }) => {
  const isOwner = useCurrentMember().id === item.ownerId;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function moveItem(folderId) {
    if (folderId === item.folderId) return;
    moveArchiveItem(item, folderId);
    showToast('Moved');
  }

  const confirmation = {
    title: 'Delete from the archive?',
    message: `“${item.title}” is deleted for you and anyone you shared it with. This cannot be undone.`,
    confirmLabel: 'Delete',
  };
  const [deleteItem] = useConfirmedAction(confirmation, async () => {
    await deleteArchiveItem(item.id);
    showToast('Deleted');
    onDeleted?.();
  });

  if (!isOwner) return null;
  return (
    <>
      <MenuButton
        variant={variant}
        label={`Options for ${item.title}`}
        title={item.title}
        actions={[
          {
            label: 'Share with members',
            icon: 'account-plus-outline',
            onPress: () => setOpenSheet('share'),
          },
          {
            label: 'Move to folder',
            icon: 'folder-move-outline',
            onPress: () => setOpenSheet('move'),
          },
          { label: 'Delete', icon: 'delete-outline', tone: 'danger', onPress: deleteItem },
        ]}
      />
      {openSheet === 'share' ? <ShareWithMembersSheet item={item} onClose={closeSheet} /> : null}
      {openSheet === 'move' ? (
        <ArchiveFolderSheet
          title="Move to folder"
          value={item.folderId}
          onSelect={moveItem}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
};

export default ArchiveItemMenu;
