import { useState } from 'react';
import IconButton from '../../components/common/IconButton';
import MenuButton from '../../components/common/MenuButton';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import ReportView from '../../components/reports/detail/ReportView';
import DraftReportList from '../../components/reports/list/DraftReportList';
import FiledReportList from '../../components/reports/list/FiledReportList';
import ReportListTabs from '../../components/reports/list/ReportListTabs';
import { useReportFilter } from '../../hooks/reports/useReportFilter';
import { useAction } from '../../hooks/useAction';
import { useCachedData } from '../../hooks/useCachedData';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { openScreen } from '../../services/navigation';
import { shareReportExport } from '../../store/reports/reportStore';
import { reportOverviewStore } from '../../store/reports/reportTeamStore';

const PLACEHOLDER = {
  icon: 'file-chart-outline',
  title: 'No report is open',
  message: 'Choose one from the list to read it here.',
};

const ReportListScreen = () => {
  const isWideLayout = useIsWideLayout();
  const [openReportId, setOpenReportId] = useState(null);
  const filter = useReportFilter();
  const { data: overview } = useCachedData(reportOverviewStore);
  const [exportList, isExporting] = useAction(() => shareReportExport(filter.query));
  const { type, box } = filter.values;

  const composeReport = () => openScreen('ReportCompose', { type: type ?? 'daily' });
  const openReport = (id) => (isWideLayout ? setOpenReportId(id) : openScreen('Report', { id }));
  const exportAction = {
    label: 'Export to Excel',
    subtitle: 'Every report that matches the tab and filters',
    icon: 'file-table-outline',
    tone: 'good',
    onPress: exportList,
  };

  const actions = (
    <>
      {box === 'drafts' ? null : (
        <MenuButton
          label="Export"
          icon="export-variant"
          isLoading={isExporting}
          actions={[exportAction]}
        />
      )}
      <IconButton variant="primary" icon="pencil" label="Write a report" onPress={composeReport} />
    </>
  );

  return (
    <SplitView
      detail={openReportId ? <ReportView key={openReportId} id={openReportId} /> : null}
      placeholder={PLACEHOLDER}
    >
      <Screen title="Reports" actions={actions}>
        <ReportListTabs filter={filter} unreadCounts={overview?.unreadCounts} />
        {box === 'drafts' ? (
          <DraftReportList type={type} onCompose={composeReport} />
        ) : (
          <FiledReportList
            filter={filter}
            teamCounts={overview?.teamCounts}
            openReportId={isWideLayout ? openReportId : null}
            onOpen={openReport}
            onCompose={composeReport}
          />
        )}
      </Screen>
    </SplitView>
  );
};

export default ReportListScreen;
