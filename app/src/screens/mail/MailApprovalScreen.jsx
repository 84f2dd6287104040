import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import MailReview from '../../components/mail/approval/MailReview';
import ReviewOutcome from '../../components/mail/approval/ReviewOutcome';
import { useCachedData } from '../../hooks/useCachedData';
import { mailReviewStore } from '../../store/mail/mailStore';

const MailApprovalScreen = ({ route }) => {
  const source = useCachedData(mailReviewStore, route.params.id);
  return (
    <Screen title="Mail approval">
      <Loaded source={source}>
        {(review) =>
          review.outcome ? (
            <ReviewOutcome review={review} />
          ) : (
            // A new version closes any open decision sheet, since it has not been read yet.
            <MailReview key={review.mail.version} review={review} />
          )
        }
      </Loaded>
    </Screen>
  );
};

export default MailApprovalScreen;
