import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';

/** A ListRow that opens the profile of `memberId`. */
const ProfileLinkRow = ({ memberId, ...rowProps }) => {
  const { name } = useDirectory().getMember(memberId);
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      onPress={() => openScreen('Member', { id: memberId })}
      {...rowProps}
    />
  );
};

export default ProfileLinkRow;
