import { LINK_DAY_CHOICES } from '@intray/rules/mail/limits.js';
import { formatCount } from '@intray/rules/text.js';
import { useAction } from '../../../hooks/useAction';
import { showToast } from '../../../services/toasts';
import { extendMailAccess, revokeMailAccess } from '../../../store/mail/mailStore';
import MenuButton from '../../common/MenuButton';

/** Extends, restores or revokes one recipient's access to a secure mail. */
const AccessMenu = ({ mailId, delivery: { address, memberId, access }, name }) => {
  const isActive = access === 'active';
  const [extendAccess] = useAction(async (linkDays) => {
    await extendMailAccess(mailId, { address, linkDays });
    showToast(isActive ? 'Link extended' : 'Access restored');
  });
  const [revokeAccess] = useAction(async () => {
    await revokeMailAccess(mailId, address);
    showToast(`${name} can no longer open this mail`);
  });

  const linkActions = LINK_DAY_CHOICES.map((dayCount) => ({
    label: `${isActive ? 'Extend' : 'Restore and extend'} by ${formatCount(dayCount, 'day')}`,
    icon: 'calendar-plus',
    onPress: () => extendAccess(dayCount),
  }));
  // A member's access does not expire, so there is nothing to extend.
  const memberActions = isActive
    ? []
    : [{ label: 'Restore access', icon: 'lock-open-outline', onPress: () => extendAccess() }];

  return (
    <MenuButton
      variant="plain"
      label={`Change access of ${name}`}
      title={name}
      actions={[
        ...(memberId ? memberActions : linkActions),
        isActive && {
          label: 'Revoke access',
          icon: 'lock-remove-outline',
          tone: 'danger',
          onPress: revokeAccess,
        },
      ]}
    />
  );
};

export default AccessMenu;
