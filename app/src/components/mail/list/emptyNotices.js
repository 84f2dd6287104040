import { openScreen } from '../../../services/navigation';
import { getFolderAppearance } from '../folders/folderAppearance';

const TITLES_BY_FILTER = {
  unread: 'No unread mail',
  starred: 'No starred mail',
  files: 'No mail with files',
};

const COMPOSE_FOLDER_IDS = ['inbox', 'sent', 'drafts', 'scheduled'];
const COMPOSE_ACTION = {
  label: 'Write a mail',
  icon: 'pencil',
  onPress: () => openScreen('MailCompose'),
};

export function createEmptyFolderNotice(folder) {
  const { icon, emptyMessage } = getFolderAppearance(folder.id);
  return {
    icon,
    title: `Nothing in ${folder.name}`,
    message: emptyMessage,
    action: COMPOSE_FOLDER_IDS.includes(folder.id) ? COMPOSE_ACTION : undefined,
  };
}

export const createNoMatchNotice = (folder, { filter, q }, onShowAll) => ({
  icon: q ? 'text-search' : 'email-check-outline',
  title: q ? 'No matching mail' : TITLES_BY_FILTER[filter],
  message: q ? `This looked in ${folder.name} only. The Search tab looks in every folder.` : null,
  action: { label: 'Show all', variant: 'outline', onPress: onShowAll },
});
