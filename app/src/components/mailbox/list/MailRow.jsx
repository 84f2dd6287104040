import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { memo } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { getRowKey, isUnreadRow } from '../../../store/mailboxRows';
import { useCompany } from '../../../store/sessionStore';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';
import { listMarkActions, listRemovalActions } from '../mailActions';
import MailAvatar from '../MailAvatar';
import StarButton from '../StarButton';
import MailRowText from './MailRowText';
import { describeRow } from './rowDescription';
import SwipeableRow from './SwipeableRow';

const MailRow = ({
  row,
  query,
  isSelecting,
  isSelected,
  isOpen,
  isSwiped,
  onPress,
  onToggleSelection,
  onSwipedKeyChange,
  onAction,
}) => {
  const description = describeRow(row, useDirectory(), useCompany());
  const markActions = listMarkActions([row]);
  const removalActions = listRemovalActions([row]);
  const actions = [...markActions, ...removalActions];
  const hasStar = !isUnsentFolder(row.folder);
  const isHighlighted = isSelected || isOpen;

  function runAccessibilityAction({ nativeEvent }) {
    const action = actions.find(({ label }) => label === nativeEvent.actionName);
    if (action) onAction(action, [row]);
  }

  return (
    <SwipeableRow
      itemKey={getRowKey(row)}
      leadingActions={markActions}
      trailingActions={removalActions}
      isEnabled={!isSelecting && actions.length > 0}
      isOpen={isSwiped}
      onOpenChange={(isRevealed) => onSwipedKeyChange(isRevealed ? getRowKey(row) : null)}
      onAction={(action) => onAction(action, [row])}
    >
      <View
        className={`flex-row border-b border-line dark:border-line-dark ${isHighlighted ? 'bg-blue-50 dark:bg-blue-950' : 'bg-card dark:bg-card-dark'}`}
      >
        <Touchable
          role="checkbox"
          aria-label={`Select ${description.subject}`}
          aria-checked={isSelected}
          onPress={() => onToggleSelection(row)}
          className="pl-4 pr-3 pt-3"
        >
          {isSelected ? <SelectedMark /> : <MailAvatar {...description.avatar} />}
          {isUnreadRow(row) ? (
            <View className="absolute left-1 top-7 h-2 w-2 rounded-full bg-action dark:bg-action-dark" />
          ) : null}
        </Touchable>
        <Touchable
          aria-label={description.accessibilityLabel}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => onPress(row)}
          onLongPress={() => onToggleSelection(row)}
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
            <StarButton row={row} label={`Star ${description.subject}`} />
          </View>
        ) : null}
      </View>
    </SwipeableRow>
  );
};

const SelectedMark = () => (
  <View className="h-10 w-10 items-center justify-center rounded-full bg-action">
    <Icon name="check" size={22} tone="inverse" />
  </View>
);

export default memo(MailRow);
