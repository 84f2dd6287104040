import { useCachedData } from '../../../hooks/useCachedData';
import { reportDetailStore } from '../../../store/reports/reportStore';
import Loaded from '../../common/Loaded';
import Screen from '../../common/Screen';
import ReportMenus from './ReportMenus';
import ReportTabs from './ReportTabs';

/** One report, as a full screen or beside the list. With `commentId` it opens at the comments. */
const ReportView = ({ id, commentId }) => {
  const source = useCachedData(reportDetailStore, id);
  return (
    <Screen title="Report" actions={source.data ? <ReportMenus report={source.data} /> : null}>
      <Loaded source={source}>
        {(report) => (
          <ReportTabs report={report} commentId={commentId} onRefresh={source.refresh} />
        )}
      </Loaded>
    </Screen>
  );
};

export default ReportView;
