import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import IdentityCard from '../../components/common/IdentityCard';
import Loaded from '../../components/common/Loaded';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import MemberActions from '../../components/org/MemberActions';
import { useDirectorySource } from '../../hooks/useDirectorySource';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { useDirectory } from '../../store/directoryStore';

const MemberScreen = ({ route }) => (
  <Screen title="Profile">
    <Loaded source={useDirectorySource()}>{() => <MemberProfile id={route.params.id} />}</Loaded>
  </Screen>
);

const MemberProfile = ({ id }) => {
  const { units, groups, getMember } = useDirectory();
  const member = getMember(id);
  const unitPath = useUnitOptions().find(({ value }) => value === member.unitId)?.label;
  const headedUnitNames = joinNames(units.filter(({ headId }) => headId === id));
  const groupNames = joinNames(groups.filter(({ memberIds }) => memberIds.includes(id)));

  return (
    <ScrollBody>
      <IdentityCard name={member.name} details={[member.title, unitPath]} />
      {member.active ? (
        <>
          <MemberActions member={member} />
          <Card>
            <DetailRow label="Phone" value={member.phone || 'No number'} />
            <DetailRow label="Mail" value={member.email} />
            {headedUnitNames ? <DetailRow label="Head of" value={headedUnitNames} /> : null}
            {groupNames ? <DetailRow label="My Groups" value={groupNames} /> : null}
          </Card>
        </>
      ) : (
        <NoticeStrip
          tone="secondary"
          icon="account-off-outline"
          message="This person is no longer an active member."
        />
      )}
    </ScrollBody>
  );
};

const joinNames = (items) => items.map(({ name }) => name).join(', ');

export default MemberScreen;
