import { useState } from 'react';
import { useDirectory } from '../../../store/directoryStore';
import { useCompany, useCurrentMember } from '../../../store/sessionStore';
import Card from '../../common/Card';
import NoticeStrip from '../../common/NoticeStrip';
import AttachmentList from '../../files/AttachmentList';
import MailHtmlBody from '../html/MailHtmlBody';
import { getSenderLabel, isSpoofedSender } from '../mailLabels';
import MailStatusCard from '../status/MailStatusCard';
import CollapsedMailCard from './CollapsedMailCard';
import MailCardHeader from './MailCardHeader';
import MailTextBody from './MailTextBody';
import SecureMailBody from './SecureMailBody';

// Smaller inline pictures are logos and icons. Larger ones are photos, which people want to save.
const MIN_LISTED_INLINE_BYTES = 30_000;

/** One mail of a conversation. `unlockedMails` is the result of `useUnlockedMails`. */
const MailCard = ({ mail, startsExpanded, isCollapsible, unlockedMails, onAction }) => {
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const member = useCurrentMember();
  const directory = useDirectory();
  const company = useCompany();
  const senderLabel = getSenderLabel(mail, directory, company);

  if (!isExpanded) {
    return (
      <CollapsedMailCard
        mail={mail}
        senderLabel={senderLabel}
        onExpand={() => setIsExpanded(true)}
      />
    );
  }

  const unlockedMail = mail.access === 'active' ? unlockedMails.findMail(mail.id) : undefined;
  return (
    <>
      <Card>
        <MailCardHeader
          mail={mail}
          senderLabel={senderLabel}
          onCollapse={isCollapsible ? () => setIsExpanded(false) : undefined}
          onAction={onAction}
        />
        {isSpoofedSender(mail, directory, company) ? (
          <NoticeStrip
            icon="shield-alert"
            tone="danger"
            title="This may not be from a colleague"
            message="It uses a name or address of your company, but it came from outside."
          />
        ) : null}
        <MailBody
          mail={mail}
          unlockedMail={unlockedMail}
          onUnlock={(password) => unlockedMails.unlockMail(mail.id, password)}
          onLoad={() => unlockedMails.loadMail(mail.id)}
        />
      </Card>
      <AttachmentList files={mail.attachments.filter(isListedFile)} />
      {unlockedMail ? (
        <AttachmentList
          files={unlockedMail.attachments}
          isSecure
          unlockToken={unlockedMail.unlockToken}
        />
      ) : null}
      {mail.senderId === member.id ? <MailStatusCard mail={mail} /> : null}
    </>
  );
};

const MailBody = ({ mail, ...secureProps }) => {
  if (mail.secure) return <SecureMailBody mail={mail} {...secureProps} />;
  return mail.html ? <MailHtmlBody mail={mail} /> : <MailTextBody body={mail.body} />;
};

const isListedFile = (file) => !file.contentId || file.sizeBytes >= MIN_LISTED_INLINE_BYTES;

export default MailCard;
