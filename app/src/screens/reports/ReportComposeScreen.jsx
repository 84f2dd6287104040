import LoadPlaceholder from '../../components/common/LoadPlaceholder';
import Screen from '../../components/common/Screen';
import ReportComposer from '../../components/reports/compose/ReportComposer';
import { useLoadOnce } from '../../hooks/useLoadOnce';
import { loadReportComposerState } from '../../store/reports/reportComposerState';

/**
 * Opens the draft `id`, an edit of `editedReportId`, a copy of `copiedReportId`, or else a new
 * report of `type`, `formId` and `reportDate`. With `sendNow` it files the draft at once.
 */
const ReportComposeScreen = ({ route: { params = {} } }) => {
  const { data, error, refresh } = useLoadOnce(() => loadReportComposerState(params));

  return data ? (
    <ReportComposer initialState={data} sendNow={params.sendNow} />
  ) : (
    <Screen title="Report">
      <LoadPlaceholder error={error} onRetry={refresh} />
    </Screen>
  );
};

export default ReportComposeScreen;
