import { openScreen } from '../../../services/navigation';
import IconButton from '../../common/IconButton';
import MenuTile from '../../navigation/MenuTile';
import ScreenHeader from '../../navigation/ScreenHeader';
import OwnFolderMenu from '../folders/OwnFolderMenu';

const FolderHeader = ({ folder, onOpenMenu }) => (
  <ScreenHeader
    title={folder.name}
    subtitle={folder.unread > 0 ? `${folder.unread.toLocaleString('en-US')} unread` : undefined}
    leading={<MenuTile label="Open folders" onPress={onOpenMenu} />}
    actions={
      <>
        {folder.custom ? <OwnFolderMenu folder={folder} /> : null}
        <IconButton
          variant="primary"
          icon="pencil"
          label="New mail"
          onPress={() => openScreen('MailCompose')}
        />
      </>
    }
  />
);

export default FolderHeader;
