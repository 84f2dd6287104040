import { useDirectory } from '../../store/directoryStore';
import ListRow from '../common/ListRow';

const MAX_NAME_COUNT = 3;

const SharedAddressRow = ({ sharedAddress, onPress }) => {
  const directory = useDirectory();
  const warning = findWarning(sharedAddress, directory);
  return (
    <ListRow
      title={sharedAddress.address}
      subtitle={warning ?? formatNames(sharedAddress.memberIds.map(directory.getMember))}
      icon={warning ? 'alert-circle' : 'at'}
      tone={warning ? 'warning' : 'action'}
      onPress={onPress}
    />
  );
};

function findWarning({ address, memberIds }, directory) {
  const owner = directory.findMemberByEmail(address);
  if (owner?.active) return `${owner.name} now has this address, and gets all its mail`;
  return memberIds.length === 0 ? 'No members left, so its mail is refused' : null;
}

function formatNames(members) {
  const names = members.slice(0, MAX_NAME_COUNT).map((member) => member.name);
  const otherCount = members.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(', ');
}

export default SharedAddressRow;
