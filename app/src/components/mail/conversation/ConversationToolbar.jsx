import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import IconButton from '../../common/IconButton';
import { getReadAction, listRemovalActions } from '../mailActions';

const ConversationToolbar = ({ row, onAction }) => {
  const readActions = isUnsentFolder(row.folder) ? [] : [getReadAction([row])];
  const actions = [...readActions, ...listRemovalActions([row]).reverse()];
  return actions.map((action) => (
    <IconButton
      key={action.label}
      icon={action.icon}
      label={action.label}
      onPress={() => onAction(action)}
    />
  ));
};

export default ConversationToolbar;
