import { normalizeSearchText, splitSearchTerms } from '@intray/rules/search.js';
import { useMemo } from 'react';
import { useDirectory } from '../store/directoryStore';

/** Returns the `members` whose name, title, unit, user ID, mailbox or phone matches `query`. */
export function useMemberSearch(members, query) {
  const { describeMember } = useDirectory();
  const searchTexts = useMemo(
    () => members.map((member) => toSearchText(member, describeMember(member))),
    [members, describeMember],
  );
  return useMemo(() => {
    // Every member shares the domain, so it is left out of both the query and the text.
    const terms = splitSearchTerms(query.replace(/@\S*/g, ''));
    return members.filter((_, index) => terms.every((term) => searchTexts[index].includes(term)));
  }, [members, searchTexts, query]);
}

function toSearchText({ name, userId, email, phone }, description) {
  const [mailbox] = email.split('@');
  const phoneDigits = phone.replace(/\D/g, '');
  return normalizeSearchText([name, description, userId, mailbox, phone, phoneDigits].join(' '));
}
