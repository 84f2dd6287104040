import { useAction } from '../../hooks/useAction';
import { unlockMember } from '../../store/adminStore';
import { formatListTime } from '../../utils/format';
import NoticeStrip from '../common/NoticeStrip';

const CODE_MAIL_NOTICES = {
  queued: {
    tone: 'action',
    icon: 'email-fast-outline',
    title: 'A password code is on its way',
    message: 'If this stays, check the mail server with Test mail.',
  },
  sent: {
    tone: 'action',
    icon: 'email-check-outline',
    title: 'A password code was mailed',
    message: 'It has not been used. “Forgot password” on Sign-in mails a new one.',
  },
  failed: {
    tone: 'danger',
    title: 'The password code could not be mailed',
    message: 'Correct the recovery address, or issue a first password.',
  },
};

/** Says what prevents an ordinary sign-in of `member`, if anything does. */
const SignInStateNotice = ({ member }) => {
  const [unlockAccount] = useAction(() => unlockMember(member.id));
  if (!member.active) {
    return (
      <NoticeStrip
        tone="secondary"
        icon="account-off-outline"
        title="Deactivated"
        message="They cannot sign in. Their name stays in past work."
      />
    );
  }
  if (member.lockedUntil) {
    return (
      <NoticeStrip
        tone="danger"
        icon="lock-outline"
        title={`Locked until ${formatListTime(member.lockedUntil)}`}
        message="Too many wrong passwords."
        actions={[{ label: 'Lift lock', onPress: unlockAccount }]}
      />
    );
  }
  if (member.codeMailState) return <NoticeStrip {...CODE_MAIL_NOTICES[member.codeMailState]} />;
  if (!member.hasPassword) {
    const suggestion = member.recoveryEmail
      ? 'ask them to tap “Forgot password”'
      : 'add a recovery address to mail them a code';
    return (
      <NoticeStrip title="No password yet" message={`Issue a first password, or ${suggestion}.`} />
    );
  }
  if (member.mustChangePassword) {
    return (
      <NoticeStrip
        tone="action"
        icon="key-outline"
        title="Has a first password"
        message={
          member.recoveryEmail
            ? 'They replace it when they sign in, or tap “Forgot password” for a mailed code.'
            : 'They choose their own when they sign in.'
        }
      />
    );
  }
  return null;
};

export default SignInStateNotice;
