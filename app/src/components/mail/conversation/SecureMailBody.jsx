import { ACCESS_MESSAGES } from '@intray/rules/mail/states.js';
import { useAction } from '../../../hooks/useAction';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { useIsOnline } from '../../../store/connectionStore';
import AppButton from '../../common/AppButton';
import NoticeStrip from '../../common/NoticeStrip';
import MailTextBody from './MailTextBody';
import MailUnlockForm from './MailUnlockForm';

/** Shows `unlockedMail`, or gets it: by `onUnlock(password)`, or by `onLoad()` if none is needed. */
const SecureMailBody = ({ mail, unlockedMail, onUnlock, onLoad }) => {
  const isOnline = useIsOnline();
  const [loadContent, isLoading] = useAction(onLoad);
  useMountEffect(() => {
    if (!mail.locked && !unlockedMail && isOnline) loadContent();
  });

  if (mail.access !== 'active') {
    return <NoticeStrip icon="lock-remove" tone="danger" message={ACCESS_MESSAGES[mail.access]} />;
  }
  if (unlockedMail) {
    return (
      <>
        <NoticeStrip
          icon="lock-open-variant-outline"
          tone="brand"
          message="Secure mail cannot be copied, forwarded or filed. It closes when you leave."
        />
        <MailTextBody body={unlockedMail.body} isSelectable={false} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <NoticeStrip
        icon="lock-outline"
        tone="brand"
        title="Connection required"
        message="Secure mail is never saved on this device."
      />
    );
  }
  if (mail.locked) return <MailUnlockForm hint={mail.hint} onUnlock={onUnlock} />;
  return (
    <AppButton
      variant="outline"
      icon="lock-open-variant-outline"
      label="Show secure mail"
      isLoading={isLoading}
      onPress={loadContent}
    />
  );
};

export default SecureMailBody;
