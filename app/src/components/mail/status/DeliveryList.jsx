import { DELIVERY_STATE_LABELS, isFailedDelivery } from '@intray/rules/mail/states.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { formatInstant } from '../../../utils/format';
import { listOpenRequestLabels } from '../../../utils/mailTimeline';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import AccessMenu from './AccessMenu';

const COLLAPSED_ROW_COUNT = 5;

const STATE_STYLES = {
  delivered: { icon: 'check', tone: 'secondary' },
  read: { icon: 'check-all', tone: 'good' },
  recalled: { icon: 'undo', tone: 'secondary' },
  waiting: { icon: 'timer-sand', tone: 'warning' },
  handedOver: { icon: 'earth', tone: 'secondary' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  bounced: { icon: 'alert-circle', tone: 'danger' },
};

const ENDED_ACCESS_LABELS = {
  expired: 'Link expired',
  revoked: 'Access revoked',
  blocked: 'Closed after too many wrong passwords',
};

/** Each recipient's state, failures first. */
const DeliveryList = ({ mail }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const deliveries = [
    ...mail.deliveries.filter(isFailedDelivery),
    ...mail.deliveries.filter((delivery) => !isFailedDelivery(delivery)),
  ];
  const shownDeliveries = isExpanded ? deliveries : deliveries.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {shownDeliveries.map((delivery) => (
        <DeliveryRow key={delivery.address} mail={mail} delivery={delivery} />
      ))}
      {shownDeliveries.length < deliveries.length ? (
        <AppButton
          variant="text"
          label={`Show all ${deliveries.length} recipients`}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
};

const DeliveryRow = ({ mail, delivery }) => {
  const { getMember } = useDirectory();
  const { state, memberId, address, readAt, reason } = delivery;
  const { icon, tone } = STATE_STYLES[state];
  const name = memberId ? getMember(memberId).name : address;
  const hasSecureCopy = mail.secure && ['delivered', 'read', 'handedOver'].includes(state);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="strong">{name}</AppText>
        <AppText variant="meta" tone={tone}>
          {DELIVERY_STATE_LABELS[state]}
          {readAt && !mail.secure ? ` · ${formatInstant(readAt)}` : ''}
        </AppText>
        {reason ? (
          <AppText variant="meta" selectable>
            {reason}
          </AppText>
        ) : null}
        {hasSecureCopy ? <AppText variant="meta">{describeAccess(delivery)}</AppText> : null}
        {listOpenRequestLabels(mail.timeline, address).map((label) => (
          <AppText key={label} variant="strong" tone="warning">
            {label}
          </AppText>
        ))}
      </View>
      {hasSecureCopy ? <AccessMenu mailId={mail.id} delivery={delivery} name={name} /> : null}
    </View>
  );
};

function describeAccess({ openedAt, access, expiresAt }) {
  const opening = openedAt ? `Opened ${formatInstant(openedAt)}` : 'Not opened yet';
  const validity =
    ENDED_ACCESS_LABELS[access] ?? (expiresAt && `Link ends ${formatInstant(expiresAt)}`);
  return [opening, validity].filter(Boolean).join('\n');
}

export default DeliveryList;
