import ReportView from '../../components/reports/detail/ReportView';

const ReportScreen = ({ route: { params } }) => (
  <ReportView id={params.id} commentId={params.commentId} />
);

export default ReportScreen;
