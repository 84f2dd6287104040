import AwayDatesScreen from '../../../screens/reports/AwayDatesScreen';
import ReportComposeScreen from '../../../screens/reports/ReportComposeScreen';
import ReportFormEditorScreen from '../../../screens/reports/ReportFormEditorScreen';
import ReportFormsScreen from '../../../screens/reports/ReportFormsScreen';
import ReportListScreen from '../../../screens/reports/ReportListScreen';
import ReportScreen from '../../../screens/reports/ReportScreen';
import ReportTotalsScreen from '../../../screens/reports/ReportTotalsScreen';
import TeamDayScreen from '../../../screens/reports/TeamDayScreen';

export const reportsStack = {
  tabScreens: { Reports: ReportListScreen },
  screens: {
    Report: ReportScreen,
    ReportCompose: ReportComposeScreen,
    TeamDay: TeamDayScreen,
    ReportTotals: ReportTotalsScreen,
    ReportForms: ReportFormsScreen,
    ReportFormEditor: ReportFormEditorScreen,
    AwayDates: AwayDatesScreen,
  },
};
