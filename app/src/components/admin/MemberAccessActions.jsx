import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { updateMember } from '../../store/adminStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { getDirectory } from '../../store/directoryStore';
import { getAccount, useCurrentMember } from '../../store/sessionStore';
import AppButton from '../common/AppButton';
import FirstPasswordSheet from './FirstPasswordSheet';

/** An administrator's own account has none of these, so that they cannot lock themselves out. */
const MemberAccessActions = ({ member }) => {
  const isOwnAccount = useCurrentMember().id === member.id;
  const [isIssuingPassword, setIsIssuingPassword] = useState(false);
  const [setActive, isSaving] = useAction(async (active) => {
    if (active || (await confirmDeactivation(member))) await updateMember(member.id, { active });
  });

  if (isOwnAccount) return null;
  if (!member.active) {
    return (
      <AppButton
        icon="account-check-outline"
        label="Reactivate member"
        isLoading={isSaving}
        onPress={() => setActive(true)}
      />
    );
  }
  return (
    <>
      <AppButton
        variant="outline"
        icon="key-outline"
        label="Issue a first password"
        onPress={() => setIsIssuingPassword(true)}
      />
      <AppButton
        variant="dangerOutline"
        icon="account-off-outline"
        label="Deactivate member"
        isLoading={isSaving}
        onPress={() => setActive(false)}
      />
      {isIssuingPassword ? (
        <FirstPasswordSheet member={member} onClose={() => setIsIssuingPassword(false)} />
      ) : null}
    </>
  );
};

function confirmDeactivation({ id, name }) {
  const headedUnits = getDirectory().units.filter(({ headId }) => headId === id);
  const approverIds = getAccount().company.externalMailApproverIds;
  const sentences = [
    'They are signed out at once, and nothing stays waiting on them. Their name stays in past work.',
    ...headedUnits.map((unit) => `${unit.name} will need a new head.`),
  ];
  if (approverIds.length === 1 && approverIds[0] === id) {
    sentences.push('You will approve outside mail in their place.');
  }
  return requestConfirmation({
    title: `Deactivate ${name}?`,
    message: sentences.join(' '),
    confirmLabel: 'Deactivate',
    icon: 'account-off-outline',
  });
}

export default MemberAccessActions;
