import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { isUnreadRow } from '../../../store/mail/mailboxRows';
import { useCompany } from '../../../store/sessionStore';
import { TILE_TONE_CLASSES } from '../../../theme/tones';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';
import MailAvatar from '../MailAvatar';
import StarButton from '../StarButton';
import MailRowText from './MailRowText';
import { describeRow } from './rowDescription';

/** Screen readers get the swipe `actions` as accessibility actions, and select by the avatar. */
const MailRowContent = ({
  row,
  query,
  actions,
  isSelected,
  isOpenInPane,
  ignoresPresses,
  onPress,
  onToggleSelection,
  onAction,
}) => {
  const description = describeRow(row, useDirectory(), useCompany());
  const hasStar = !isUnsentFolder(row.folder);
  const isSelectable = actions.length > 0;
  const isHighlighted = isSelected || isOpenInPane;
  const bindRow = (handler) => (ignoresPresses ? undefined : () => handler(row));

  function runAccessibilityAction({ nativeEvent }) {
    const action = actions.find(({ label }) => label === nativeEvent.actionName);
    if (action) onAction(action);
  }

  const avatar = (
    <View className="pl-4 pr-3 pt-3">
      {isSelected ? <SelectedMark /> : <MailAvatar {...description.avatar} />}
      {isUnreadRow(row) ? (
        <View className="absolute left-1 top-7 h-2 w-2 rounded-full bg-action dark:bg-action-dark" />
      ) : null}
    </View>
  );

  return (
    <View
      className={`flex-row border-b border-line dark:border-line-dark ${isHighlighted ? TILE_TONE_CLASSES.action : ''}`}
    >
      {isSelectable ? (
        <Touchable
          role="checkbox"
          aria-label={`Select ${description.subject}`}
          aria-checked={isSelected}
          onPress={bindRow(onToggleSelection)}
        >
          {avatar}
        </Touchable>
      ) : (
        avatar
      )}
      <Touchable
        aria-label={description.accessibilityLabel}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={bindRow(onPress)}
        onLongPress={isSelectable ? bindRow(onToggleSelection) : undefined}
        className="flex-1 py-2 pr-4"
      >
        <MailRowText
          row={row}
          description={description}
          query={query}
          hasStar={hasStar}
          isHighlighted={isHighlighted}
        />
      </Touchable>
      {hasStar ? (
        <View className="absolute bottom-0.5 right-1">
          <StarButton row={row} label={`Star ${description.subject}`} disabled={ignoresPresses} />
        </View>
      ) : null}
    </View>
  );
};

const SelectedMark = () => (
  <View className="h-10 w-10 items-center justify-center rounded-full bg-action">
    <Icon name="check" size={22} tone="inverse" />
  </View>
);

export default MailRowContent;
