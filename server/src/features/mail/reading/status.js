import { isFailedDelivery } from '@intray/rules/mail/states.js';
import { getAccessState, listDeliveryRows } from '../records/deliveryRows.js';
import { findMailRow } from '../records/mailRows.js';

const FINAL_DELIVERY_STATES = ['read', 'recalled', 'failed', 'bounced'];

/** Returns how far a mail has come. It checks no access, and is for the sender only. */
export async function getMailStatus(context, mailId) {
  const mail = await findMailRow(context, mailId);
  return presentStatus(context, mail, await listDeliveryRows(context, [mailId]));
}

export const presentStatus = (context, mail, deliveries) => ({
  id: mail.id,
  state: mail.state,
  version: mail.version,
  secure: mail.secure,
  scheduledAt: mail.scheduledAt,
  approverId: mail.approverId,
  sentAt: mail.sentAt,
  rejectionComment: mail.rejectionComment,
  returnReason: mail.returnReason,
  hasFailedDelivery: deliveries.some(isFailedDelivery),
  deliveries: deliveries.map((delivery) => presentDelivery(context, mail, delivery)),
  timeline: buildTimeline(mail, deliveries),
});

const presentDelivery = (context, mail, delivery) => ({
  address: delivery.address,
  memberId: delivery.memberId,
  state: delivery.state,
  reason: delivery.reason,
  deliveredAt: delivery.deliveredAt,
  readAt: delivery.state === 'read' ? delivery.stateChangedAt : null,
  openedAt: delivery.openedAt,
  access: mail.secure ? getAccessState(delivery, context.clock.now()) : null,
  expiresAt: delivery.handedOverAt ? delivery.expiresAt : null,
});

function buildTimeline(mail, deliveries) {
  const events = [
    ...mail.history.map((event) => ({ ...event, at: new Date(event.at) })),
    { type: 'sent', at: mail.sentAt },
    ...deliveries.flatMap(listDeliveryEvents),
  ];
  return events.filter((event) => event.at).sort((first, second) => first.at - second.at);
}

function listDeliveryEvents(delivery) {
  const events = [
    { type: 'handedOver', at: delivery.handedOverAt },
    { type: 'delivered', at: delivery.deliveredAt },
    { type: 'opened', at: delivery.openedAt },
    { type: 'passwordRequested', at: delivery.passwordRequestedAt },
    { type: 'extensionRequested', at: delivery.extensionRequestedAt },
  ];
  if (FINAL_DELIVERY_STATES.includes(delivery.state)) {
    events.push({ type: delivery.state, at: delivery.stateChangedAt, text: delivery.reason });
  }
  return events.map((event) => ({ ...event, address: delivery.address }));
}
