import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { markRowsRead } from '../../store/mail/mailboxChanges';
import { createMailRow } from '../../store/mail/mailboxRows';

// The server marks locked mail as read when it is unlocked, which a revoked one never can be.
const isAwaitingUnlock = (mail) => mail.locked && mail.access === 'active';

/** Marks each of `mails` as read once, so that a later "Mark as unread" is not reverted. */
export function useMarkAsRead(mails) {
  const markedIdsRef = useRef(new Set());
  useFocusEffect(
    useCallback(() => {
      const markedIds = markedIdsRef.current;
      const unreadMails = mails.filter(
        (mail) => !mail.readAt && !isAwaitingUnlock(mail) && !markedIds.has(mail.id),
      );
      unreadMails.forEach((mail) => markedIds.add(mail.id));
      if (unreadMails.length > 0) markRowsRead(unreadMails.map(createMailRow));
    }, [mails]),
  );
}
