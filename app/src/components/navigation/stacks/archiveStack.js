import ArchiveFolderScreen from '../../../screens/archive/ArchiveFolderScreen';
import ArchiveItemScreen from '../../../screens/archive/ArchiveItemScreen';
import ArchiveScreen from '../../../screens/archive/ArchiveScreen';
import SharedWithMeScreen from '../../../screens/archive/SharedWithMeScreen';

export const archiveStack = {
  tabScreens: { Archive: ArchiveScreen },
  screens: {
    ArchiveFolder: ArchiveFolderScreen,
    ArchiveItem: ArchiveItemScreen,
    SharedWithMe: SharedWithMeScreen,
  },
};
