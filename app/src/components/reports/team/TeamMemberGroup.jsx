import ProfileLinkRow from '../../org/ProfileLinkRow';
import CollapsedRowGroup from '../CollapsedRowGroup';

const TeamMemberGroup = ({ members, describeMember, ...groupProps }) =>
  members.length > 0 ? (
    <CollapsedRowGroup
      items={members}
      collapsedCount={5}
      renderItem={(member) => (
        <ProfileLinkRow
          key={member.memberId}
          memberId={member.memberId}
          subtitle={describeMember?.(member)}
        />
      )}
      {...groupProps}
    />
  ) : null;

export default TeamMemberGroup;
