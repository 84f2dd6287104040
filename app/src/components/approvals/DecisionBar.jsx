import { decisionSchema } from '@intray/rules/approvals/schemas.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { assertOnline } from '../../store/connectionStore';
import AppButton from '../common/AppButton';
import FooterBar from '../common/FooterBar';
import FormSheet from '../common/FormSheet';
import TextField from '../fields/TextField';

// In the order of the buttons.
const DECISIONS = [
  {
    action: 'reject',
    label: 'Reject',
    hint: 'Tell the author why.',
    barVariant: 'dangerOutline',
    submitVariant: 'danger',
  },
  {
    action: 'return',
    label: 'Return',
    hint: 'Tell the author what to change before they resubmit.',
    barVariant: 'outline',
    submitVariant: 'primary',
  },
  {
    action: 'approve',
    label: 'Approve',
    hint: 'Optional',
    barVariant: 'good',
    submitVariant: 'good',
  },
];

/**
 * The footer of an item that awaits my decision. `actions` lists any of 'approve', 'reject' and
 * 'return'. If `onDecide({action, comment})` rejects, the sheet stays open with the comment.
 */
const DecisionBar = ({ actions, approveLabel, onDecide }) => {
  const [decision, setDecision] = useState(null);
  const [openSheet] = useAction((selectedDecision) => {
    assertOnline();
    setDecision(selectedDecision);
  });
  const decisions = DECISIONS.filter(({ action }) => actions.includes(action)).map((item) =>
    item.action === 'approve' && approveLabel ? { ...item, label: approveLabel } : item,
  );

  return (
    <>
      <FooterBar>
        {decisions.map((item) => (
          <AppButton
            key={item.action}
            label={item.label}
            variant={item.barVariant}
            onPress={() => openSheet(item)}
            className="shrink grow"
          />
        ))}
      </FooterBar>
      {decision ? (
        <DecisionSheet decision={decision} onDecide={onDecide} onClose={() => setDecision(null)} />
      ) : null}
    </>
  );
};

const DecisionSheet = ({ decision: { action, label, hint, submitVariant }, onDecide, onClose }) => {
  const form = useAppForm(decisionSchema, { action, comment: '' });

  function submitDecision(values) {
    assertOnline();
    return onDecide(values);
  }

  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={label}
      submitVariant={submitVariant}
      onSubmit={submitDecision}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="comment"
        label="Comment"
        hint={hint}
        size="paragraph"
        isRequired={action !== 'approve'}
      />
    </FormSheet>
  );
};

export default DecisionBar;
