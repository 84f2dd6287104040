import { SECOND_MS } from '@intray/rules/limits.js';
import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import TeamAttendance from '../../components/reports/team/TeamAttendance';
import TeamDayPicker from '../../components/reports/team/TeamDayPicker';
import TeamReportCard from '../../components/reports/team/TeamReportCard';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { usePagedList } from '../../hooks/usePagedList';
import { openScreen } from '../../services/navigation';
import { markReportRead } from '../../store/reports/reportReceiptStore';
import { teamDayStore } from '../../store/reports/reportTeamStore';

// A report counts as read after a second wholly in view, or filling half of the list.
const READ_VIEWABILITY = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: SECOND_MS };

const EMPTY_NOTICE = {
  icon: 'file-chart-outline',
  title: 'Nothing to read for this day',
  message: 'Reports that your team addresses to you show up here. Use the arrows for another day.',
};

const TeamDayScreen = () => {
  const { today, now } = useCompanyDate();
  const [query, setQuery] = useState({ date: today });
  const list = usePagedList(teamDayStore, query);
  const lateReportIds = list.data?.members.flatMap((member) => member.lateReportIds);

  const header = (
    <View className="gap-2 py-3">
      <TeamDayPicker query={query} today={today} onChange={setQuery} />
      {list.data ? <TeamAttendance teamDay={list.data} query={query} now={now} /> : null}
    </View>
  );

  return (
    <Screen
      title="Team day"
      actions={
        <IconButton icon="chart-bar" label="Totals" onPress={() => openScreen('ReportTotals')} />
      }
    >
      <PagedList
        list={list}
        header={header}
        renderItem={(report) => (
          <TeamReportCard report={report} isLate={lateReportIds.includes(report.id)} />
        )}
        empty={EMPTY_NOTICE}
        viewabilityConfig={READ_VIEWABILITY}
        onViewableItemsChanged={markViewedReportsRead}
      />
    </Screen>
  );
};

function markViewedReportsRead({ viewableItems }) {
  // The list may have become shorter during the minimum view time.
  const reports = viewableItems.map(({ item }) => item).filter(Boolean);
  reports.filter((report) => !report.readAt).forEach(markReportRead);
}

export default TeamDayScreen;
