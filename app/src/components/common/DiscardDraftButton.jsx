import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { goBackIfFocused } from '../../services/navigation';
import { requestConfirmation } from '../../store/confirmationStore';
import IconButton from './IconButton';

/** A composer's header button. It asks first, then calls `onDiscard` and closes the screen. */
const DiscardDraftButton = ({ onDiscard }) => {
  const navigation = useNavigation();
  const [confirmDiscard] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'What you typed here is deleted.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (!isConfirmed) return;
    await onDiscard();
    goBackIfFocused(navigation);
  });
  return <IconButton icon="delete-outline" label="Discard draft" onPress={confirmDiscard} />;
};

export default DiscardDraftButton;
