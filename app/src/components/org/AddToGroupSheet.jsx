import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useMyGroups } from '../../hooks/useMyGroups';
import { updateGroup } from '../../store/orgStore';
import AppButton from '../common/AppButton';
import EmptyNotice from '../common/EmptyNotice';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import Spinner from '../common/Spinner';
import GroupSheet from './GroupSheet';

const AddToGroupSheet = ({ member, onClose }) => {
  const groups = useMyGroups();
  const [isCreating, setIsCreating] = useState(false);
  const footer = (
    <>
      <AppButton
        variant="outline"
        icon="plus"
        label="New group"
        onPress={() => setIsCreating(true)}
        className="flex-1"
      />
      <AppButton label="Done" onPress={onClose} className="flex-1" />
    </>
  );

  return (
    <Sheet
      title="Add to My Group"
      subtitle={member.name}
      isPadded={false}
      footer={footer}
      onClose={onClose}
    >
      {groups.map((group) => (
        <MembershipRow key={group.id} group={group} memberId={member.id} />
      ))}
      {groups.length === 0 ? (
        <EmptyNotice
          icon="account-star-outline"
          title="No groups yet"
          message={`Start a new group with ${member.name} in it.`}
        />
      ) : null}
      {isCreating ? (
        <GroupSheet group={{ memberIds: [member.id] }} onClose={() => setIsCreating(false)} />
      ) : null}
    </Sheet>
  );
};

const MembershipRow = ({ group, memberId }) => {
  const isMember = group.memberIds.includes(memberId);
  const otherIds = group.memberIds.filter((id) => id !== memberId);
  const [toggleMembership, isSaving] = useAction(() =>
    updateGroup(group.id, { memberIds: isMember ? otherIds : [...otherIds, memberId] }),
  );
  const checkboxIcon = isMember ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isMember}
      icon="account-star-outline"
      tone="warning"
      title={group.name}
      trailing={
        isSaving ? <Spinner aria-hidden /> : <Icon name={checkboxIcon} size={24} tone="action" />
      }
      onPress={toggleMembership}
    />
  );
};

export default AddToGroupSheet;
