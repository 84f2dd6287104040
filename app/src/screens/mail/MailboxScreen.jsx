import { useCallback, useState } from 'react';
import SplitView from '../../components/common/SplitView';
import ConversationView from '../../components/mail/conversation/ConversationView';
import MailFolderMenu from '../../components/mail/folders/MailFolderMenu';
import MailFolderView from '../../components/mail/list/MailFolderView';
import { findFolder, useMailFolders } from '../../hooks/mail/useMailFolders';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { openScreen } from '../../services/navigation';

const PLACEHOLDER = {
  icon: 'email-open-outline',
  title: 'No mail selected',
  message: 'Choose a mail from the list to read it here.',
};

const MailboxScreen = ({ navigation, route }) => {
  const folders = useMailFolders();
  const folder = findFolder(folders, route.params?.folder ?? 'inbox');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <FolderSplitView key={folder.id} folder={folder} onOpenMenu={() => setIsMenuOpen(true)} />
      {isMenuOpen ? (
        <MailFolderMenu
          folders={folders}
          activeFolderId={folder.id}
          onSelect={(folderId) => navigation.setParams({ folder: folderId })}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  );
};

const FolderSplitView = ({ folder, onOpenMenu }) => {
  const isWideLayout = useIsWideLayout();
  const [paneRow, setPaneRow] = useState(null);

  const openRow = useCallback(
    (row) => {
      if (row.folder === 'drafts') openScreen('MailCompose', { id: row.id });
      else if (isWideLayout) setPaneRow(row);
      else openScreen('MailThread', { id: row.id });
    },
    [isWideLayout],
  );

  const closeAffectedPane = useCallback((action, rows) => {
    if (action.keepsConversationOpen) return;
    const conversationIds = rows.map((row) => row.conversationId);
    setPaneRow((row) => (conversationIds.includes(row?.conversationId) ? null : row));
  }, []);

  const detail = paneRow ? (
    <ConversationView key={paneRow.id} mailId={paneRow.id} onClose={() => setPaneRow(null)} />
  ) : null;

  return (
    <SplitView detail={detail} placeholder={PLACEHOLDER}>
      <MailFolderView
        folder={folder}
        paneRow={isWideLayout ? paneRow : null}
        onOpenRow={openRow}
        onActionApplied={closeAffectedPane}
        onOpenMenu={onOpenMenu}
      />
    </SplitView>
  );
};

export default MailboxScreen;
