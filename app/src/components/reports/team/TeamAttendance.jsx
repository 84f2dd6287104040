import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { showToast } from '../../../services/toasts';
import { remindMissingMembers } from '../../../store/reports/reportTeamStore';
import { formatInstant } from '../../../utils/format';
import AppButton from '../../common/AppButton';
import CountCard from '../../common/CountCard';
import Section from '../../common/Section';
import { FILING_STATUSES } from './filingStatuses';
import TeamMemberGroup from './TeamMemberGroup';

/** The counts of a team's day, and the members whose reports are not in the list below. */
const TeamAttendance = ({ teamDay: { counts, members, items }, query, now }) => {
  const missingMembers = members.filter(({ status }) => status === 'missing');
  const canRemind = missingMembers.some((member) => !member.isReminded);
  const [remindMissing, isReminding] = useAction(async () => {
    const remindedCount = await remindMissingMembers(query);
    showToast(`Reminded ${formatCount(remindedCount, 'person', 'people')}`);
  });

  return (
    <View className="gap-3 px-4">
      <View className="flex-row flex-wrap gap-3">
        {Object.entries(FILING_STATUSES).map(([status, card]) => (
          <CountCard key={status} count={counts[status]} {...card} />
        ))}
      </View>
      <TeamMemberGroup
        title="Who is missing"
        members={missingMembers}
        describeMember={(member) => describeMissingDuties(member, now)}
      >
        <AppButton
          variant="text"
          icon={canRemind ? 'bell-ring-outline' : 'bell-check-outline'}
          label={canRemind ? 'Remind the missing' : 'Reminded today'}
          disabled={!canRemind}
          isLoading={isReminding}
          onPress={remindMissing}
        />
      </TeamMemberGroup>
      <TeamMemberGroup
        title="Who is away"
        members={members.filter(({ status }) => status === 'away')}
      />
      <TeamMemberGroup
        title="Filed, but not addressed to you"
        members={members.filter((member) => member.filedAt && !member.hasReadableReport)}
        describeMember={({ status, filedAt }) =>
          `${status === 'late' ? 'Late' : 'Filed'}: ${formatInstant(filedAt)}`
        }
      />
      {items.length > 0 ? <Section title={describeReports(items)} /> : null}
    </View>
  );
};

const describeMissingDuties = ({ missingDuties }, now) =>
  missingDuties
    .map(
      ({ formName, dueAt, dueTime }) =>
        `${formName} · ${new Date(dueAt) < now ? 'was due at' : 'due by'} ${dueTime}`,
    )
    .join('\n');

function describeReports(reports) {
  const unconfirmedCount = reports.filter((report) => !report.confirmedAt).length;
  return unconfirmedCount > 0 ? `Reports · ${unconfirmedCount} to confirm` : 'Reports';
}

export default TeamAttendance;
