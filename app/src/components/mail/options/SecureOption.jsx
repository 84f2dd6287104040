import { LINK_DAY_CHOICES } from '@intray/rules/mail/limits.js';
import { formatCount } from '@intray/rules/text.js';
import ChoiceField from '../../fields/ChoiceField';
import SwitchField from '../../fields/SwitchField';
import MailPasswordFields from './MailPasswordFields';

const LINK_DAY_OPTIONS = LINK_DAY_CHOICES.map((value) => ({
  value,
  label: formatCount(value, 'day'),
}));

const SecureOption = ({ form, options: { secure, isExternal } }) => {
  const [hasPassword, isSecureReply] = form.getValues(['hasPassword', 'isSecureReply']);
  return (
    <>
      <SwitchField
        control={form.control}
        name="secure"
        icon="lock-outline"
        tone="brand"
        label="Secure"
        disabled={isSecureReply}
        description={
          isSecureReply
            ? 'A reply to secure mail is always secure'
            : 'A password locks the message and files. Colleagues still see the subject.'
        }
      />
      {secure ? <MailPasswordFields form={form} isOptional={hasPassword} /> : null}
      {secure && isExternal ? (
        <ChoiceField
          control={form.control}
          name="linkDays"
          label="Outside recipients get a link that lasts"
          options={LINK_DAY_OPTIONS}
        />
      ) : null}
    </>
  );
};

export default SecureOption;
