import { useWatch } from 'react-hook-form';
import { useCachedData } from '../../../hooks/useCachedData';
import { recentAddressStore } from '../../../store/mail/mailStore';
import { useCompany } from '../../../store/sessionStore';
import AppText from '../../common/AppText';
import RecipientField from '../../fields/RecipientField';
import SwitchField from '../../fields/SwitchField';
import MailOptionsField from '../../mail/options/MailOptionsField';

const OutsideCopyFields = ({ form }) => {
  const { control } = form;
  const [isOn, reportId] = useWatch({ control, name: ['hasOutsideCopy', 'reportId'] });
  const { externalMailAllowed } = useCompany();
  const description = reportId
    ? 'Saving cancels an earlier copy that has not left'
    : 'A mail from you, with the fields and files';
  return (
    <>
      <SwitchField
        control={control}
        name="hasOutsideCopy"
        icon="earth"
        tone="warning"
        label={reportId ? 'Send this version outside' : 'Send an outside copy'}
        description={externalMailAllowed ? description : 'Your company does not allow outside mail'}
        disabled={!externalMailAllowed && !isOn}
      />
      {isOn ? <AddressesAndOptions form={form} /> : null}
    </>
  );
};

const AddressesAndOptions = ({ form }) => (
  <>
    <RecipientField
      control={form.control}
      name="externalEmails"
      kind="address"
      label="Outside addresses"
      placeholder="Mail address"
      isEligible={() => false}
      recentAddresses={useCachedData(recentAddressStore).data}
    />
    <MailOptionsField
      form={form}
      title="Outside copy options"
      recipientFields={['externalEmails']}
    />
    <AppText variant="meta">
      Readers inside the company get the report at once, unlocked. Comments never leave.
    </AppText>
  </>
);

export default OutsideCopyFields;
