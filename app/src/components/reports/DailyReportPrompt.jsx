import { useCachedData } from '../../hooks/useCachedData';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { reportFormStore } from '../../store/reports/reportFormStore';
import { reportOverviewStore } from '../../store/reports/reportTeamStore';
import DutyCard from './DutyCard';
import TeamDayCard from './team/TeamDayCard';

/** Home's cards for the reports that the member owes today and, for a head, the team's day. */
const DailyReportPrompt = () => {
  const { data: overview } = useCachedData(reportOverviewStore);
  const { now, today } = useCompanyDate();
  // Keeps the forms on the device, so that the composer has them offline.
  useCachedData(reportFormStore);
  if (!overview || overview.date < today) return null;
  return (
    <>
      {overview.duties.map((duty) => (
        <DutyCard key={duty.formId} duty={duty} date={overview.date} now={now} />
      ))}
      {overview.teamCounts ? <TeamDayCard counts={overview.teamCounts} /> : null}
    </>
  );
};

export default DailyReportPrompt;
