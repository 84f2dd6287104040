import { MAX_BULK_MAIL_COUNT } from '@intray/rules/mail/limits.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getRowKey } from '../../store/mail/mailboxRows';
import { useBackButton } from '../useBackButton';

const NO_KEYS = new Set();

const createKeySet = (keys) => new Set(keys.slice(0, MAX_BULK_MAIL_COUNT));

/** Holds a selection among `rows`, which Android's back button or leaving the screen clears. */
export function useRowSelection(rows) {
  const [selectedKeys, setSelectedKeys] = useState(NO_KEYS);
  const isSelected = (row) => selectedKeys.has(getRowKey(row));
  const selectedRows = rows.filter(isSelected);

  const clearSelection = useCallback(() => setSelectedKeys(NO_KEYS), []);
  const toggleRow = useCallback((row) => {
    const rowKey = getRowKey(row);
    setSelectedKeys((keys) => {
      const otherKeys = [...keys].filter((key) => key !== rowKey);
      return createKeySet(keys.has(rowKey) ? otherKeys : [...otherKeys, rowKey]);
    });
  }, []);
  const selectAll = () => setSelectedKeys(createKeySet(rows.map(getRowKey)));

  useBackButton(clearSelection, selectedRows.length > 0);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return { selectedRows, isSelected, toggleRow, selectAll, clearSelection };
}
