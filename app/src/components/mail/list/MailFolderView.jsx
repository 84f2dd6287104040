import { isSearchableQuery } from '@intray/rules/search.js';
import { useCallback, useState } from 'react';
import { useMailActions } from '../../../hooks/mail/useMailActions';
import { useMailList } from '../../../hooks/mail/useMailList';
import { useRowSelection } from '../../../hooks/mail/useRowSelection';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { getRowKey } from '../../../store/mail/mailboxRows';
import PagedList from '../../common/PagedList';
import Screen from '../../common/Screen';
import { createEmptyFolderNotice, createNoMatchNotice } from './emptyNotices';
import FolderHeader from './FolderHeader';
import MailListHeader from './MailListHeader';
import MailRow from './MailRow';
import SelectionHeader from './SelectionHeader';

/**
 * Lists `folder`. `paneRow` is the row shown beside the list, if any. `onOpenRow` and
 * `onActionApplied` must keep their identity, or every mounted row renders again.
 */
const MailFolderView = ({ folder, paneRow, onOpenRow, onActionApplied, onOpenMenu }) => {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState();
  const [swipedRowKey, setSwipedRowKey] = useState(null);
  const debouncedText = useDebouncedValue(searchText.trim());
  const q = isSearchableQuery(debouncedText) ? debouncedText : undefined;
  const list = useMailList({ folder: folder.id, filter, q });
  const { selectedRows, isSelected, toggleRow, selectAll, clearSelection } = useRowSelection(
    list.items,
  );
  const isSelecting = selectedRows.length > 0;

  const finishAction = useCallback(
    (action, rows) => {
      clearSelection();
      onActionApplied(action, rows);
    },
    [clearSelection, onActionApplied],
  );
  const [runAction, moveSheet] = useMailActions(finishAction);
  const closeSwipedRow = useCallback(() => setSwipedRowKey(null), []);

  const toggleSelection = useCallback(
    (row) => {
      closeSwipedRow();
      toggleRow(row);
    },
    [closeSwipedRow, toggleRow],
  );

  function getRowPressHandler() {
    if (isSelecting) return toggleSelection;
    return swipedRowKey ? closeSwipedRow : onOpenRow;
  }

  function showAll() {
    setSearchText('');
    setFilter(undefined);
  }

  const renderRow = (row) => (
    <MailRow
      row={row}
      query={q}
      isSelecting={isSelecting}
      isSelected={isSelected(row)}
      isOpenInPane={paneRow !== null && getRowKey(row) === getRowKey(paneRow)}
      isSwiped={getRowKey(row) === swipedRowKey}
      onPress={getRowPressHandler()}
      onToggleSelection={toggleSelection}
      onSwipedKeyChange={setSwipedRowKey}
      onAction={runAction}
    />
  );

  const header = isSelecting ? (
    <SelectionHeader
      rows={selectedRows}
      onAction={runAction}
      onSelectAll={selectAll}
      onClear={clearSelection}
    />
  ) : (
    <FolderHeader folder={folder} onOpenMenu={onOpenMenu} />
  );

  return (
    <Screen header={header}>
      <PagedList
        list={list}
        header={
          <MailListHeader
            folder={folder}
            searchText={searchText}
            onSearch={setSearchText}
            filter={filter}
            onFilter={setFilter}
          />
        }
        renderItem={renderRow}
        empty={
          filter || q
            ? createNoMatchNotice(folder, { filter, q }, showAll)
            : createEmptyFolderNotice(folder)
        }
        onScrollBeginDrag={closeSwipedRow}
      />
      {moveSheet}
    </Screen>
  );
};

export default MailFolderView;
