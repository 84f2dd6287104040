import AwayDatesScreen from '../../../screens/reports/AwayDatesScreen';
import ReportFormEditorScreen from '../../../screens/reports/ReportFormEditorScreen';
import ReportFormsScreen from '../../../screens/reports/ReportFormsScreen';
import ReportTotalsScreen from '../../../screens/reports/ReportTotalsScreen';
import TeamDayScreen from '../../../screens/reports/TeamDayScreen';

export const reportTeamStack = {
  screens: {
    TeamDay: TeamDayScreen,
    ReportTotals: ReportTotalsScreen,
    ReportForms: ReportFormsScreen,
    ReportFormEditor: ReportFormEditorScreen,
    AwayDates: AwayDatesScreen,
  },
};
