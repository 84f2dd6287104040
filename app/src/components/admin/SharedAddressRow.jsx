import { useDirectory } from '../../store/directoryStore';
import ListRow from '../common/ListRow';

const MAX_NAME_COUNT = 3;

const SharedAddressRow = ({ sharedAddress, onPress }) => {
  const members = sharedAddress.memberIds.map(useDirectory().getMember);
  const hasMembers = members.length > 0;
  return (
    <ListRow
      title={sharedAddress.address}
      subtitle={hasMembers ? formatNames(members) : 'No members left, so its mail is refused'}
      icon={hasMembers ? 'at' : 'alert-circle'}
      tone={hasMembers ? 'action' : 'warning'}
      onPress={onPress}
    />
  );
};

function formatNames(members) {
  const names = members.slice(0, MAX_NAME_COUNT).map((member) => member.name);
  const otherCount = members.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(', ');
}

export default SharedAddressRow;
