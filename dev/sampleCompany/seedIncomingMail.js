import { getNextWorkingDay, getZonedDate } from '@intray/rules/dates.js';
import { getCompany } from '../../server/src/common/companies.js';
import { sendComposedMessage } from '../localServer/smtpClient.js';
import { listSampleMessages, SALES_ADDRESS } from './incomingMail/messages.js';

const SALES_USER_IDS = ['daniel.cho', 'mina.seo', 'junho.kang'];

export async function seedIncomingMail({ server, company, members, now, setMinutesAgo }) {
  const calendar = await getCompany(server.context, company.id);
  const messages = listSampleMessages(
    getNextWorkingDay(calendar, getZonedDate(now, company.timeZone)),
  );

  await setMinutesAgo(messages[0].minutesAgo);
  await company.admin.post('/shared-addresses', {
    address: SALES_ADDRESS,
    memberIds: SALES_USER_IDS.map((userId) => members[userId].id),
  });
  for (const { minutesAgo, ...fields } of messages) {
    await setMinutesAgo(minutesAgo);
    await sendComposedMessage(server.smtpPort, { ...fields, date: server.clock.now() });
  }
}
