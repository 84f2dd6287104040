import { useNavigation } from '@react-navigation/native';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { goBackIfFocused } from '../../services/navigation';
import IconButton from './IconButton';

/** A composer's header button. It asks first, then calls `onDiscard` and closes the screen. */
const DiscardDraftButton = ({ onDiscard }) => {
  const navigation = useNavigation();
  const confirmation = {
    title: 'Discard this draft?',
    message: 'What you typed here is deleted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  };
  const [confirmDiscard] = useConfirmedAction(confirmation, async () => {
    await onDiscard();
    goBackIfFocused(navigation);
  });
  return <IconButton icon="delete-outline" label="Discard draft" onPress={confirmDiscard} />;
};

export default DiscardDraftButton;
