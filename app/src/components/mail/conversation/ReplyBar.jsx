import { isReleased } from '@intray/rules/mail/states.js';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useCurrentMember } from '../../../store/sessionStore';
import AppButton from '../../common/AppButton';
import FooterBar from '../../common/FooterBar';
import { listReplyActions } from './replyActions';

// More buttons with icons do not fit a small phone.
const MAX_BUTTON_COUNT_WITH_ICONS = 2;

/** Answers the newest released one of `mails`. It is hidden while the keyboard is open. */
const ReplyBar = ({ mails }) => {
  const member = useCurrentMember();
  const isKeyboardVisible = useIsKeyboardVisible();
  const mail = mails.find(isReleased);
  const actions = mail ? listReplyActions(mail, member) : [];
  if (actions.length === 0 || isKeyboardVisible) return null;
  return (
    <FooterBar>
      {actions.map(({ label, icon, onPress }, index) => (
        <AppButton
          key={label}
          variant={index === 0 ? 'primary' : 'outline'}
          label={label}
          icon={actions.length <= MAX_BUTTON_COUNT_WITH_ICONS ? icon : undefined}
          onPress={onPress}
          className="shrink grow"
        />
      ))}
    </FooterBar>
  );
};

export default ReplyBar;
