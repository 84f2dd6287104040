import { isExternalAddress } from '@intray/rules/addresses.js';
import { hasExternalRecipient } from '@intray/rules/mail/policy.js';
import { RECIPIENT_FIELDS } from '@intray/rules/mail/recipients.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { useCompany } from '../../../store/sessionStore';
import { formatInstant } from '../../../utils/format';
import { REVIEW_FIELDS } from '../../../utils/mailReviewFields';
import AppText from '../../common/AppText';
import Avatar from '../../common/Avatar';
import Card from '../../common/Card';
import DetailRow from '../../common/DetailRow';
import Divider from '../../common/Divider';
import StatePill from '../../common/StatePill';

/** Who sends the mail, to whom, and with which options. */
const ReviewSummaryCard = ({ mail }) => {
  const company = useCompany();
  const optionFields = [
    'scheduledAt',
    'secure',
    mail.secure && mail.hint && 'hint',
    mail.secure && hasExternalRecipient(company, mail) && 'linkDays',
  ].filter(Boolean);

  return (
    <Card title={getSubjectLabel(mail)}>
      <View className="flex-row items-center gap-3">
        <Avatar name={mail.from.name} />
        <View className="flex-1">
          <AppText variant="strong">{mail.from.name}</AppText>
          <AppText variant="meta">{formatInstant(mail.date)}</AppText>
        </View>
      </View>
      <Divider />
      {RECIPIENT_FIELDS.filter((field) => mail[field].length > 0).map((field) => (
        <RecipientRow key={field} label={REVIEW_FIELDS[field].label} addresses={mail[field]} />
      ))}
      <Divider />
      {optionFields.map((field) => (
        <DetailRow
          key={field}
          label={REVIEW_FIELDS[field].label}
          value={REVIEW_FIELDS[field].formatValue(mail[field], company.timeZone)}
        />
      ))}
    </Card>
  );
};

const RecipientRow = ({ label, addresses }) => {
  const company = useCompany();
  const { findMemberByEmail } = useDirectory();
  return (
    <View className="flex-row gap-2">
      <AppText tone="secondary" className="min-w-8">
        {label}
      </AppText>
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        {addresses.map((address) => (
          <View key={address} className="max-w-full">
            {isExternalAddress(address, company) ? (
              <StatePill tone="warning" icon="earth" label={`${address} · Outside`} />
            ) : (
              <StatePill label={findMemberByEmail(address)?.name ?? address} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
};

export default ReviewSummaryCard;
