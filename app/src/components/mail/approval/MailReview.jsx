import { mailApi } from '../../../api/mail';
import { useAction } from '../../../hooks/useAction';
import { useHasPassed } from '../../../hooks/useHasPassed';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { useSecureContent } from '../../../hooks/useSecureContent';
import { decideMail } from '../../../store/mail/mailStore';
import DecisionBar from '../../approvals/DecisionBar';
import Card from '../../common/Card';
import LinkedText from '../../common/LinkedText';
import NoticeStrip from '../../common/NoticeStrip';
import ScrollBody from '../../common/ScrollBody';
import AttachmentList from '../../files/AttachmentList';
import PreviousReviewCard from './PreviousReviewCard';
import ReviewSummaryCard from './ReviewSummaryCard';

/** A mail that awaits my decision. The stored `review` lacks the content of a secure mail. */
const MailReview = ({ review }) => {
  const { mail } = review;
  const [secureReview, setSecureReview] = useSecureContent();
  const [loadSecureReview] = useAction(async () =>
    setSecureReview(await mailApi.getReview(mail.id)),
  );
  useMountEffect(() => mail.secure && loadSecureReview());
  const sendsAtOnce = useHasPassed(mail.scheduledAt ?? 0);
  const fullReview = mail.secure ? secureReview : review;
  const hasContent = fullReview?.mail?.version === mail.version;

  return (
    <>
      <ScrollBody>
        <ReviewSummaryCard mail={mail} />
        {hasContent && fullReview.previous ? (
          <PreviousReviewCard previous={fullReview.previous} />
        ) : null}
        {mail.secure ? (
          <NoticeStrip
            tone="brand"
            icon="lock"
            message="As its approver you read this secure mail without the password. That is logged."
            actions={hasContent ? [] : [{ label: 'Read', onPress: loadSecureReview }]}
          />
        ) : null}
        {hasContent ? <ReviewContent mail={fullReview.mail} /> : null}
      </ScrollBody>
      <DecisionBar
        actions={['approve', 'reject']}
        approveLabel={sendsAtOnce ? 'Approve and send now' : 'Approve'}
        onDecide={(decision) => decideMail(mail, decision)}
      />
    </>
  );
};

const ReviewContent = ({ mail: { body, attachments, secure } }) => (
  <>
    <Card title="Message">
      <LinkedText text={body || 'This mail has no text.'} selectable={!secure} />
    </Card>
    <AttachmentList files={attachments} isSecure={secure} />
  </>
);

export default MailReview;
