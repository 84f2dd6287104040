import { resolveLine } from '@intray/rules/approvals/definitions.js';
import { MAX_LINE_STEP_COUNT } from '@intray/rules/approvals/limits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMemberOptions } from '../../hooks/useMemberOptions';
import { useDirectory } from '../../store/directoryStore';
import AppButton from '../common/AppButton';
import ListRow from '../common/ListRow';
import ReorderMenu from '../common/ReorderMenu';
import RowGroup from '../common/RowGroup';
import FieldFrame from '../fields/FieldFrame';
import OptionSheet from '../fields/OptionSheet';
import StepNumber from './StepNumber';

const EDITABLE_DEFINITION = { lineEditable: true };

/** Edits an ordered list of approver ids as far as `definition` allows. `authorId` is not offered. */
const ApprovalLineField = ({
  control,
  name,
  definition = EDITABLE_DEFINITION,
  authorId,
  ...frameProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const { getMember } = useDirectory();
  const [editedIndex, setEditedIndex] = useState(null);
  const isActive = (memberId) => getMember(memberId).active;
  const approverIds = resolveLine(definition, field.value, isActive);
  const options = useMemberOptions(({ id }) => id !== authorId && !approverIds.includes(id));

  function setApprover(memberId) {
    const changedIds = [...approverIds];
    changedIds[editedIndex] = memberId;
    field.onChange(changedIds);
  }

  function renderControl(index) {
    const { name: title } = getMember(approverIds[index]);
    if (definition.lineEditable) {
      return (
        <ReorderMenu title={title} items={approverIds} index={index} onChange={field.onChange} />
      );
    }
    if (isActive(definition.defaultLine[index])) return null;
    return (
      <AppButton
        variant="text"
        label="Replace"
        aria-label={`Replace ${title}`}
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      {approverIds.length > 0 ? (
        <RowGroup>
          {approverIds.map((memberId, index) => (
            <ApproverRow
              key={index}
              memberId={memberId}
              order={index + 1}
              accessory={renderControl(index)}
            />
          ))}
        </RowGroup>
      ) : null}
      {definition.lineEditable ? (
        <AppButton
          variant="outline"
          icon="account-plus-outline"
          label="Add approver"
          disabled={approverIds.length >= MAX_LINE_STEP_COUNT}
          onPress={() => setEditedIndex(approverIds.length)}
        />
      ) : null}
      {editedIndex === null ? null : (
        <OptionSheet
          title={`Approver for step ${editedIndex + 1}`}
          options={options}
          onSelect={setApprover}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
};

const ApproverRow = ({ memberId, order, accessory }) => {
  const { getMember, describeMember } = useDirectory();
  const approver = getMember(memberId);
  return (
    <ListRow
      title={approver.name}
      subtitle={approver.active ? describeMember(approver) : 'No longer active'}
      leading={<StepNumber order={order} tone={approver.active ? 'brand' : 'danger'} />}
      accessory={accessory}
    />
  );
};

export default ApprovalLineField;
