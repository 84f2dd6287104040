import { starRows, unstarRows } from '../../store/mail/mailboxChanges';
import IconButton from '../common/IconButton';

const StarButton = ({ row, ...buttonProps }) => (
  <IconButton
    role="checkbox"
    aria-checked={row.starred}
    variant="plain"
    icon={row.starred ? 'star' : 'star-outline'}
    tone={row.starred ? 'warning' : 'secondary'}
    onPress={() => (row.starred ? unstarRows([row]) : starRows([row]))}
    {...buttonProps}
  />
);

export default StarButton;
