import ArchiveFolderMenu from '../../components/archive/ArchiveFolderMenu';
import OwnArchiveList from '../../components/archive/OwnArchiveList';
import { usePagedList } from '../../hooks/usePagedList';
import { archiveFolderStore } from '../../store/archiveStore';

const ArchiveFolderScreen = ({ route }) => {
  const folderId = route.params.id;
  const folder = usePagedList(archiveFolderStore).items.find(({ id }) => id === folderId);
  return (
    <OwnArchiveList
      folderId={folderId}
      title={folder?.name ?? 'Folder'}
      emptyTitle="This folder is empty"
      menu={folder && <ArchiveFolderMenu folder={folder} />}
    />
  );
};

export default ArchiveFolderScreen;
