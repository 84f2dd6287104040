import { useState } from 'react';
import LoadPlaceholder from '../../components/common/LoadPlaceholder';
import Screen from '../../components/common/Screen';
import ReportComposer from '../../components/reports/compose/ReportComposer';
import { useMountEffect } from '../../hooks/useMountEffect';
import { loadReportComposerState } from '../../store/reports/reportComposerState';

/**
 * Opens the draft `id`, an edit of `editedReportId`, a copy of `copiedReportId`, or else a new
 * report of `type`, `formId` and `reportDate`. With `sendNow` it files the draft at once.
 */
const ReportComposeScreen = ({ route: { params = {} } }) => {
  const [result, setResult] = useState({});
  function loadStart() {
    loadReportComposerState(params).then(
      (start) => setResult({ start }),
      (error) => setResult({ error }),
    );
  }
  useMountEffect(loadStart);

  return result.start ? (
    <ReportComposer start={result.start} sendNow={params.sendNow} />
  ) : (
    <Screen title="Report">
      <LoadPlaceholder error={result.error} onRetry={loadStart} />
    </Screen>
  );
};

export default ReportComposeScreen;
