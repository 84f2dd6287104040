import { isExternalAddress } from '@intray/rules/addresses.js';
import { addDisplayNames } from '@intray/rules/mail/recipients.js';
import { View } from 'react-native';
import { useCompany } from '../../../store/sessionStore';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';

const LABELS_BY_FIELD = { replyTo: 'Reply to', to: 'To', cc: 'Cc', bcc: 'Bcc' };

const MailAddressDetails = ({ mail }) => {
  const company = useCompany();
  const listContacts = (field) =>
    addDisplayNames(mail, mail[field]).map((contact) => ({
      ...contact,
      isExternal: isExternalAddress(contact.address, company),
    }));
  return (
    <View className="gap-2 rounded-xl border border-line p-3 dark:border-line-dark">
      <AddressRow label="From" contacts={[{ ...mail.from, isExternal: mail.external }]} />
      {Object.entries(LABELS_BY_FIELD).map(([field, label]) => (
        <AddressRow key={field} label={label} contacts={listContacts(field)} />
      ))}
    </View>
  );
};

const AddressRow = ({ label, contacts }) =>
  contacts.length > 0 ? (
    <View className="flex-row gap-2">
      <AppText tone="secondary" className="min-w-14">
        {label}
      </AppText>
      <View className="flex-1 gap-1">
        {contacts.map(({ name, address, isExternal }, index) => (
          <View key={index}>
            {name ? <AppText variant="strong">{name}</AppText> : null}
            <View className="flex-row items-center gap-1">
              {isExternal ? <Icon name="earth" size={14} tone="warning" /> : null}
              <AppText
                selectable
                tone={isExternal ? 'warning' : 'label'}
                className="min-w-0 flex-1"
              >
                {address}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  ) : null;

export default MailAddressDetails;
