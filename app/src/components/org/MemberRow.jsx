import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import Avatar from '../common/Avatar';
import StatePill from '../common/StatePill';
import DirectoryRow from './DirectoryRow';

/** Opens `screen` for `member`. `badge` is the text of a pill in place of the chevron. */
const MemberRow = ({ member, badge, depth, screen = 'Member' }) => (
  <DirectoryRow
    depth={depth}
    title={member.name}
    subtitle={useDirectory().describeMember(member) || member.email}
    leading={<Avatar name={member.name} tone={member.active ? undefined : 'secondary'} />}
    trailing={badge ? <StatePill label={badge} tone="brand" /> : undefined}
    onPress={() => openScreen(screen, { id: member.id })}
  />
);

export default MemberRow;
