import { CREDENTIAL_RESET_ACTIONS } from '@intray/rules/accounts/credentialResets.js';
import { DAY_MS } from '@intray/rules/limits.js';
import { usePreferenceStore } from '../../store/preferenceStore';
import { useCurrentMember } from '../../store/sessionStore';
import { formatInstant } from '../../utils/format';
import NoticeStrip from '../common/NoticeStrip';

// Later, a reset is listed only in the profile, so that a new device shows no stale warning.
const NOTICE_DURATION_MS = 30 * DAY_MS;

export const describeCredentialReset = ({ actorName, action }) =>
  action === CREDENTIAL_RESET_ACTIONS.password
    ? `${actorName} reset your password`
    : `${actorName} changed your recovery address`;

// Dismissal is per device, so that an administrator who signs in as the member cannot hide it.
const CredentialResetNotice = () => {
  const reset = useCurrentMember().credentialResets?.[0];
  const dismissedResetId = usePreferenceStore((state) => state.dismissedResetId);
  if (!reset || reset.id === dismissedResetId || !isRecent(reset)) return null;
  const dismissNotice = () => usePreferenceStore.setState({ dismissedResetId: reset.id });
  return (
    <NoticeStrip
      icon="shield-alert-outline"
      title={describeCredentialReset(reset)}
      message={`${formatInstant(reset.createdAt)}. If you did not ask for this, report it and check your profile.`}
      actions={[{ label: 'OK', onPress: dismissNotice }]}
    />
  );
};

const isRecent = ({ createdAt }) => Date.now() - new Date(createdAt) < NOTICE_DURATION_MS;

export default CredentialResetNotice;
