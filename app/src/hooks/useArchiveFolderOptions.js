import { archiveFolderStore } from '../store/archiveStore';
import { usePagedList } from './usePagedList';

const NO_FOLDER_OPTION = {
  value: null,
  label: 'No folder',
  icon: 'archive-outline',
  tone: 'secondary',
};

/** Returns OptionSheet options for my archive folders, and last the one with the value null. */
export function useArchiveFolderOptions() {
  const { items: folders } = usePagedList(archiveFolderStore);
  const folderOptions = folders.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'folder',
    tone: 'brand',
  }));
  return [...folderOptions, NO_FOLDER_OPTION];
}
