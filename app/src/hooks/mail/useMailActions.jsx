import { useCallback, useState } from 'react';
import MoveMailSheet from '../../components/mail/folders/MoveMailSheet';
import { CHOOSE_FOLDER, createMoveAction } from '../../components/mail/mailActions';
import { requestConfirmation } from '../../store/confirmationStore';

/**
 * Returns `[runAction, moveSheet]`. `runAction(action, rows)` asks for a folder or a confirmation
 * if needed, applies the action, and calls `onApplied(action, rows)`. The caller renders `moveSheet`.
 */
export function useMailActions(onApplied) {
  const [rowsToMove, setRowsToMove] = useState(null);

  const runAction = useCallback(
    async (action, rows) => {
      if (action === CHOOSE_FOLDER) {
        setRowsToMove(rows);
      } else if (!action.confirmation || (await requestConfirmation(action.confirmation))) {
        action.apply(rows);
        onApplied(action, rows);
      }
    },
    [onApplied],
  );

  const moveSheet = rowsToMove ? (
    <MoveMailSheet
      rows={rowsToMove}
      onSelect={(folder) => runAction(createMoveAction(folder), rowsToMove)}
      onClose={() => setRowsToMove(null)}
    />
  ) : null;

  return [runAction, moveSheet];
}
