import { useNavigation } from '@react-navigation/native';
import { useDirectory } from '../../../store/directoryStore';
import EmptyNotice from '../../common/EmptyNotice';

const OUTCOMES = {
  approved: { icon: 'check-circle', tone: 'good', title: 'You approved this mail' },
  rejected: { icon: 'close-circle', tone: 'danger', title: 'You rejected this mail' },
  withdrawn: { icon: 'undo', tone: 'secondary', title: 'This mail was withdrawn' },
};

const ReviewOutcome = ({ review: { outcome, senderId, comment } }) => {
  const navigation = useNavigation();
  const sender = useDirectory().getMember(senderId);
  const defaultMessage =
    outcome === 'withdrawn' ? 'There is nothing to decide.' : `${sender.name} has been told.`;
  return (
    <EmptyNotice
      {...OUTCOMES[outcome]}
      message={comment ? `You told ${sender.name}: “${comment}”` : defaultMessage}
      action={{ label: 'Done', variant: 'outline', onPress: navigation.goBack }}
    />
  );
};

export default ReviewOutcome;
