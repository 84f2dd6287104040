import { useAction } from '../../../hooks/useAction';
import { showToast } from '../../../services/toasts';
import { unblockSender } from '../../../store/mail/mailboxSettingsStore';
import AppButton from '../../common/AppButton';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';

const BlockedSenderRow = ({ blockedSender: { id, address } }) => {
  const [removeBlock, isRemoving] = useAction(async () => {
    await unblockSender(id);
    showToast('Sender unblocked');
  });
  return (
    <Card isPadded={false} className="mx-4 mb-2">
      <ListRow
        title={address}
        accessory={
          <AppButton
            variant="text"
            label="Unblock"
            aria-label={`Unblock ${address}`}
            isLoading={isRemoving}
            onPress={removeBlock}
          />
        }
      />
    </Card>
  );
};

export default BlockedSenderRow;
