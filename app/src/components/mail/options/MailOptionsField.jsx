import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useMailOptions } from '../../../hooks/mail/useMailOptions';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import Divider from '../../common/Divider';
import Icon from '../../common/Icon';
import Sheet from '../../common/Sheet';
import Touchable from '../../common/Touchable';
import SendTimeField from '../../fields/SendTimeField';
import ApproverOption from './ApproverOption';
import SecureOption from './SecureOption';

/**
 * A sentence on what will happen to a mail. A tap opens the Secure, Scheduled and approval options,
 * which `form` holds as DEFAULT_MAIL_OPTIONS. See `useMailOptions` for `recipientFields`.
 */
const MailOptionsField = ({ form, recipientFields, title = 'Options', className = '' }) => {
  const options = useMailOptions(form, recipientFields);
  const { errorMessage, submitCount, sentence } = options;
  const [isOpen, setIsOpen] = useState(false);
  const [submitCountAtClose, setSubmitCountAtClose] = useState(0);

  // A submit that fails on an option opens the sheet, which then stays open during the edit.
  if (errorMessage && submitCount > submitCountAtClose && !isOpen) setIsOpen(true);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeSheet() {
    setSubmitCountAtClose(submitCount);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${errorMessage ?? sentence}`}
        onPress={openSheet}
        className={`min-h-12 justify-center gap-0.5 ${className}`}
      >
        <View className="flex-row items-center gap-1.5">
          <AppText variant="strong" tone="action" className="shrink">
            {title}
          </AppText>
          <OptionIcon name="lock" isOn={options.secure} />
          <OptionIcon name="clock" isOn={options.scheduledAt} />
          <OptionIcon name="account-check" isOn={options.needsApproval} />
          <Icon name="chevron-right" size={18} tone="action" />
        </View>
        <AppText variant="meta" tone={errorMessage ? 'danger' : 'label'}>
          {errorMessage ?? sentence}
        </AppText>
      </Touchable>
      {isOpen ? (
        <Sheet
          title={title}
          // The invalid field may be scrolled out of view.
          subtitle={errorMessage ?? sentence}
          onClose={closeSheet}
          footer={<AppButton label="Done" onPress={closeSheet} className="flex-1" />}
        >
          <SecureOption form={form} options={options} />
          <Divider />
          <SendTimeField control={form.control} name="scheduledAt" />
          <Divider />
          <ApproverOption control={form.control} options={options} />
        </Sheet>
      ) : null}
    </>
  );
};

const OptionIcon = ({ name, isOn }) => (
  <Icon name={isOn ? name : `${name}-outline`} size={18} tone={isOn ? 'brand' : 'secondary'} />
);

export default MailOptionsField;
