import { matchesSearchQuery } from '@intray/rules/search.js';
import { useMemo } from 'react';
import { useDrafts } from '../../services/drafts/draftStore';
import { useIsOnline } from '../../store/connectionStore';
import { createDeviceDraftRow, matchesFilter, sortNewestFirst } from '../../store/mail/mailboxRows';
import { mailListStore } from '../../store/mail/mailboxStore';
import { mailDrafts } from '../../store/mail/mailDraftStore';
import { usePagedList } from '../usePagedList';

/** Returns the paged list of a folder. In Drafts, the device's drafts join those of the server. */
export function useMailList({ folder, filter, q }) {
  const list = usePagedList(mailListStore, { folder, filter, q });
  const drafts = useDrafts((draft) => folder === 'drafts' && draft.kind === mailDrafts.kind);
  const isOnline = useIsOnline();

  const items = useMemo(
    () => mergeDeviceDrafts(list.items, drafts, { filter, q, isOnline }),
    [list.items, drafts, filter, q, isOnline],
  );
  return { ...list, items };
}

function mergeDeviceDrafts(serverRows, drafts, { filter, q = '', isOnline }) {
  // Offline, the cached list may be older than a synced draft. Online, one that the server does
  // not list was sent or deleted on another device.
  const isListed = (draft) => serverRows.some((row) => row.id === draft.id);
  const deviceDrafts = drafts.filter((draft) => !draft.isSynced || (!isOnline && !isListed(draft)));
  if (deviceDrafts.length === 0) return serverRows;

  // UnsentDrafts lists those marked "Not sent".
  const deviceRows = deviceDrafts
    .filter((draft) => !draft.isUnsent)
    .map(createDeviceDraftRow)
    .filter((row) => matchesFilter(row, filter))
    .filter((row) => matchesSearchQuery([row.subject, ...row.to].join(' '), q));
  const otherRows = serverRows.filter((row) => !deviceDrafts.some(({ id }) => id === row.id));
  return sortNewestFirst([...deviceRows, ...otherRows]);
}
