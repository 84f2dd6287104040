import { hasExternalRecipient } from '@intray/rules/mail/policy.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCachedData } from '../../../hooks/useCachedData';
import { recentAddressStore } from '../../../store/mail/mailStore';
import { useCompany } from '../../../store/sessionStore';
import AppButton from '../../common/AppButton';
import NoticeStrip from '../../common/NoticeStrip';
import RecipientField from '../../fields/RecipientField';

const MailRecipientFields = ({ control }) => {
  const company = useCompany();
  const { data: recentAddresses } = useCachedData(recentAddressStore);
  const [to, cc, bcc] = useWatch({ control, name: ['to', 'cc', 'bcc'] });
  const [showsCopyFields, setShowsCopyFields] = useState(cc.length + bcc.length > 0);
  const isRefused = !company.externalMailAllowed && hasExternalRecipient(company, { to, cc, bcc });
  const fieldProps = { control, kind: 'address', recentAddresses };

  return (
    <>
      <View>
        <RecipientField name="to" label="To" {...fieldProps} />
        {showsCopyFields ? null : (
          <AppButton
            variant="text"
            label="Cc, Bcc"
            onPress={() => setShowsCopyFields(true)}
            className="absolute -right-3 -top-4"
          />
        )}
      </View>
      {showsCopyFields ? (
        <>
          <RecipientField name="cc" label="Cc" {...fieldProps} />
          <RecipientField name="bcc" label="Bcc" {...fieldProps} />
        </>
      ) : null}
      {isRefused ? (
        <NoticeStrip
          tone="danger"
          icon="earth-off"
          title="Outside mail is switched off"
          message="Remove the outside addresses to send this mail."
        />
      ) : null}
    </>
  );
};

export default MailRecipientFields;
