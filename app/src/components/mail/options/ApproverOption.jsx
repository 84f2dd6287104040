import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMemberOptions } from '../../../hooks/useMemberOptions';
import { useDirectory } from '../../../store/directoryStore';
import { useCompany, useCurrentMember } from '../../../store/sessionStore';
import FieldFrame from '../../fields/FieldFrame';
import OptionSheet from '../../fields/OptionSheet';
import PickerButton from '../../fields/PickerButton';
import SwitchRow from '../../fields/SwitchRow';

const ApproverOption = ({ control, options: { needsApproval, needsPolicyApproval } }) => {
  const { field, fieldState } = useController({ control, name: 'approverId' });
  const [isPicking, setIsPicking] = useState(false);
  const { externalMailApproverIds } = useCompany();
  const sender = useCurrentMember();
  const { getMember } = useDirectory();
  const approverOptions = useMemberOptions(
    ({ id }) => id !== sender.id && (!needsPolicyApproval || externalMailApproverIds.includes(id)),
  );

  return (
    <FieldFrame error={fieldState.error}>
      <SwitchRow
        icon="account-check-outline"
        tone="warning"
        label="Requires approval"
        description={
          needsPolicyApproval
            ? 'Your company requires it for outside mail'
            : 'A colleague reads it first and lets it go'
        }
        value={needsApproval}
        disabled={needsPolicyApproval}
        onChange={(isOn) => (isOn ? setIsPicking(true) : field.onChange(null))}
      />
      {needsApproval ? (
        <PickerButton
          label="Approver"
          icon="account-outline"
          placeholder="Choose an approver"
          valueText={field.value ? getMember(field.value).name : undefined}
          hasError={fieldState.invalid}
          onPress={() => setIsPicking(true)}
        />
      ) : null}
      {isPicking ? (
        <OptionSheet
          title="Approver"
          options={approverOptions}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </FieldFrame>
  );
};

export default ApproverOption;
