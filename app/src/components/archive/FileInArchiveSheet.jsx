import { useAction } from '../../hooks/useAction';
import { openScreen } from '../../services/navigation';
import { showToast } from '../../services/toasts';
import { createArchiveItem } from '../../store/archiveStore';
import ArchiveFolderSheet from './ArchiveFolderSheet';

/** Asks for a folder and files a snapshot in it. `sourceModule` is 'approval', 'mail' or 'report'. */
const FileInArchiveSheet = ({ sourceModule, sourceId, onClose }) => {
  const [fileInFolder] = useAction(async (folderId) => {
    const { id } = await createArchiveItem({ sourceModule, sourceId, folderId });
    const action = { label: 'Open', onPress: () => openScreen('ArchiveItem', { id }) };
    showToast('Filed in archive', { action });
  });
  return <ArchiveFolderSheet title="File in archive" onSelect={fileInFolder} onClose={onClose} />;
};

export default FileInArchiveSheet;
