import { memo } from 'react';
import { getRowKey } from '../../../store/mail/mailboxRows';
import { listMarkActions, listRemovalActions } from '../mailActions';
import MailRowContent from './MailRowContent';
import SwipeableRow from './SwipeableRow';

/** Memoized, so its callbacks take the row instead of closing over it. */
const MailRow = ({ row, isSelecting, isSwiped, onSwipedKeyChange, onAction, ...contentProps }) => {
  const rowKey = getRowKey(row);
  const markActions = listMarkActions([row]);
  const removalActions = listRemovalActions([row]);
  const actions = [...markActions, ...removalActions];
  const runAction = (action) => onAction(action, [row]);

  return (
    <SwipeableRow
      itemKey={rowKey}
      leadingActions={markActions}
      trailingActions={removalActions}
      isEnabled={!isSelecting && actions.length > 0}
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipedKeyChange(isOpen ? rowKey : null)}
      onAction={runAction}
    >
      {(isDisplaced) => (
        <MailRowContent
          row={row}
          actions={actions}
          ignoresPresses={isDisplaced}
          onAction={runAction}
          {...contentProps}
        />
      )}
    </SwipeableRow>
  );
};

export default memo(MailRow);
