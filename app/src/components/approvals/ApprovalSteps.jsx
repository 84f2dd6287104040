import { getStepLabel } from '@intray/rules/approvals/text.js';
import { View } from 'react-native';
import { APPROVAL_STATE_STYLES } from '../../constants/approvalStates';
import { useDirectory } from '../../store/directoryStore';
import { formatInstant } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LinkedText from '../common/LinkedText';
import ApprovalStatePill from './ApprovalStatePill';
import StepNumber from './StepNumber';

const ApprovalSteps = ({ title, steps }) => (
  <Card title={title}>
    <View role="list" aria-label={title}>
      {steps.map((step, index) => (
        <ApprovalStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  </Card>
);

const ApprovalStep = ({ step, isLast }) => {
  const { getMember, describeMember } = useDirectory();
  const approver = getMember(step.memberId);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <StepNumber order={step.order} tone={APPROVAL_STATE_STYLES[step.state].tone} />
        {isLast ? null : <View className="min-h-4 w-0.5 grow bg-line dark:bg-line-dark" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? '' : 'pb-4'}`}>
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <AppText variant="strong">{approver.name}</AppText>
            <AppText variant="meta">
              {step.actedAt ? formatInstant(step.actedAt) : describeMember(approver)}
            </AppText>
          </View>
          <ApprovalStatePill state={step.state} label={getStepLabel(step)} />
        </View>
        {step.comment ? (
          <View className="rounded-xl bg-inset px-3 py-2 dark:bg-inset-dark">
            <LinkedText variant="body" text={step.comment} />
          </View>
        ) : null}
      </View>
    </View>
  );
};

export default ApprovalSteps;
