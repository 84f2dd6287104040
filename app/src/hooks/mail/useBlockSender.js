import { normalizeAddress } from '@intray/rules/addresses.js';
import { createBlockedMailAction } from '../../components/mail/mailActions';
import { showToast } from '../../services/toasts';
import { blockSender } from '../../store/mail/mailboxSettingsStore';
import { useConfirmedAction } from '../useConfirmedAction';

export const canBlockSender = (mail) =>
  mail.external && Boolean(normalizeAddress(mail.from.address));

/** Returns a function that asks, blocks the sender of `mail` and moves the conversation to Junk. */
export function useBlockSender(mail, onAction) {
  const [confirmBlock] = useConfirmedAction(
    {
      title: 'Block this sender?',
      message: `This conversation and new mail from ${mail.from.address} go to Junk.`,
      confirmLabel: 'Block',
      icon: 'account-cancel',
    },
    async () => {
      const block = await blockSender(mail.from.address);
      if (mail.folder === 'junk') showToast('Sender blocked');
      else onAction(createBlockedMailAction(block.id));
    },
  );
  return confirmBlock;
}
