import { mailApi } from '../../api/mail';
import { mailboxApi } from '../../api/mailbox';
import { assertOnline } from '../../store/connectionStore';
import { useSecureContent } from '../useSecureContent';

/** Holds the content of a conversation's secure mails. It bypasses the stores, which are cached. */
export function useUnlockedMails() {
  const [mails, setMails] = useSecureContent();
  const addMails = (newMails) => setMails((current) => [...newMails, ...(current ?? [])]);

  return {
    findMail: (id) => mails?.find((mail) => mail.id === id),

    /** Also unlocks the other mails that have this password. */
    async unlockMail(id, password) {
      assertOnline();
      const { others, ...mail } = await mailboxApi.unlockMail(id, password);
      addMails([mail, ...others]);
    },

    /** For a mail that this member may read without the password. */
    async loadMail(id) {
      assertOnline();
      addMails([await mailApi.getMail(id)]);
    },
  };
}
