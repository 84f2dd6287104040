import CollapsedRowGroup from '../CollapsedRowGroup';
import PersonRow from '../PersonRow';

const TeamMemberGroup = ({ members, describeMember, ...groupProps }) =>
  members.length > 0 ? (
    <CollapsedRowGroup
      items={members}
      collapsedCount={5}
      renderItem={(member) => (
        <PersonRow
          key={member.memberId}
          memberId={member.memberId}
          subtitle={describeMember?.(member)}
        />
      )}
      {...groupProps}
    />
  ) : null;

export default TeamMemberGroup;
