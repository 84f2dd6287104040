import { isEditable, isPending, isReleased } from '@intray/rules/mail/states.js';
import { View } from 'react-native';
import { openScreen } from '../../../services/navigation';
import { useDirectory } from '../../../store/directoryStore';
import { useCompany } from '../../../store/sessionStore';
import { describeMailPlan } from '../../../utils/mailPlan';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import DeliveryList from './DeliveryList';
import MailStatePill from './MailStatePill';
import MailTimelineButton from './MailTimelineButton';
import PendingMailActions from './PendingMailActions';
import ReleasedMailActions from './ReleasedMailActions';
import ReturnNotice from './ReturnNotice';

/** For a mail's sender: its state, its deliveries, its timeline, and what can still be done. */
const MailStatusCard = ({ mail, title = 'Delivery', children }) => (
  <Card>
    <View className="-my-2 flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
        <MailStatePill mail={mail} />
      </View>
      {mail.timeline.length > 0 ? <MailTimelineButton timeline={mail.timeline} /> : null}
    </View>
    {isEditable(mail) ? <DraftStatus mail={mail} /> : null}
    {isPending(mail) ? <PendingStatus mail={mail} /> : null}
    {isReleased(mail) ? (
      <>
        <DeliveryList mail={mail} />
        <ReleasedMailActions mail={mail} />
      </>
    ) : null}
    {children}
  </Card>
);

const DraftStatus = ({ mail }) => (
  <>
    <ReturnNotice mail={mail} />
    <AppButton
      variant="outline"
      icon="pencil-outline"
      label="Open draft"
      onPress={() => openScreen('MailCompose', { id: mail.id })}
    />
  </>
);

const PendingStatus = ({ mail }) => {
  const { getMember } = useDirectory();
  const { timeZone } = useCompany();
  const approverName = mail.state === 'awaitingApproval' ? getMember(mail.approverId).name : null;
  return (
    <>
      <AppText>{describeMailPlan({ ...mail, approverName, timeZone })}.</AppText>
      <PendingMailActions mail={mail} />
    </>
  );
};

export default MailStatusCard;
