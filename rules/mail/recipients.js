export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'];

/** Returns each address in To, Cc and Bcc once. */
export const listRecipients = ({ to = [], cc = [], bcc = [] }) => [
  ...new Set([...to, ...cc, ...bcc]),
];

/** Returns the first of 'to', 'cc' and 'bcc' that holds an address for which `predicate` is true. */
export const findRecipientField = (mail, predicate) =>
  RECIPIENT_FIELDS.find((field) => mail[field]?.some(predicate));

/** Returns `{name, address}` for each of `addresses`, with the names that `mail` knows. */
export const addDisplayNames = (mail, addresses) =>
  addresses.map((address) => ({ name: mail.names[address] ?? '', address }));

export const formatAddressList = (people) => people.map(formatNamedAddress).join(', ');

export const formatNamedAddress = ({ name, address }) =>
  name && address ? `${name} <${address}>` : name || address;
