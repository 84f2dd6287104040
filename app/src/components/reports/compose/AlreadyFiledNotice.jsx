import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useCachedData } from '../../../hooks/useCachedData';
import { reportOverviewStore } from '../../../store/reports/reportTeamStore';
import NoticeStrip from '../../common/NoticeStrip';

/** Says, before anything is typed, that today's duty is already filed. */
const AlreadyFiledNotice = ({ control, draftId }) => {
  const navigation = useNavigation();
  const [form, date, editedId] = useWatch({ control, name: ['form', 'reportDate', 'reportId'] });
  const { data: overview } = useCachedData(reportOverviewStore);
  const filedId = overview?.duties.find((duty) => duty.formId === form?.id)?.reportId;
  if (!filedId || filedId === draftId || editedId || overview.date !== date) return null;
  const editFiledReport = () => navigation.replace('ReportCompose', { editedReportId: filedId });
  return (
    <NoticeStrip
      icon="information"
      tone="action"
      message="You already filed this today. A second one becomes its revision."
      actions={[{ label: 'Edit it', onPress: editFiledReport }]}
    />
  );
};

export default AlreadyFiledNotice;
