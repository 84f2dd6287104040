import { View } from 'react-native';
import { usePagedList } from '../../../hooks/usePagedList';
import { reportListStore } from '../../../store/reports/reportStore';
import { formatRelativeDate } from '../../../utils/reportFormat';
import AppText from '../../common/AppText';
import PagedList from '../../common/PagedList';
import ReportFilterBar from './ReportFilterBar';
import ReportShortcuts from './ReportShortcuts';
import ReportSummaryCard from './ReportSummaryCard';

const EMPTY_MESSAGES = {
  all: 'Reports that you write or receive show up here.',
  received: 'Reports that colleagues address to you show up here.',
  written: 'Your own reports show up here, with who has read them.',
};

const FiledReportList = ({ filter, teamCounts, openReportId, onOpen, onCompose }) => {
  const list = usePagedList(reportListStore, filter.query);
  const getHeading = ({ isPinned, reportDate }) =>
    isPinned ? 'Waiting for your answer' : formatRelativeDate(reportDate, filter.today);

  function renderReport(report, index) {
    const heading = getHeading(report);
    const startsSection = index === 0 || heading !== getHeading(list.items[index - 1]);
    return (
      <View className="px-4 pb-3">
        {startsSection ? (
          <AppText variant="overline" role="heading" className="py-2">
            {heading}
          </AppText>
        ) : null}
        <ReportSummaryCard
          report={report}
          isOpen={report.id === openReportId}
          onPress={() => onOpen(report.id)}
        />
      </View>
    );
  }

  const header = (
    <View className="gap-3 pt-3">
      <ReportShortcuts teamCounts={teamCounts} />
      <ReportFilterBar filter={filter} />
    </View>
  );
  const empty = describeEmptyList(filter, onCompose);
  return <PagedList list={list} header={header} renderItem={renderReport} empty={empty} />;
};

const describeEmptyList = ({ values, hasFilters, clearFilters }, onCompose) =>
  hasFilters
    ? {
        icon: 'filter-remove-outline',
        title: values.type ? `No ${values.type} reports match` : 'No reports match',
        message: 'Try the other tab, another period or fewer filters.',
        action: { label: 'Clear filters', variant: 'outline', onPress: clearFilters },
      }
    : {
        icon: 'file-chart-outline',
        title: values.type ? `No ${values.type} reports yet` : 'No reports yet',
        message: EMPTY_MESSAGES[values.box],
        action: { label: 'Write one', icon: 'pencil', onPress: onCompose },
      };

export default FiledReportList;
