import PostalMime from 'postal-mime';

/** Returns the password codes that `relay` has received for `address`, oldest first. */
export async function listMailedCodes(relay, address) {
  const messages = relay.messages.filter(({ to }) => to.includes(address));
  const mails = await Promise.all(messages.map(({ raw }) => PostalMime.parse(raw)));
  return mails.map(({ text }) => /^Code: (\S+)/m.exec(text)[1]);
}
