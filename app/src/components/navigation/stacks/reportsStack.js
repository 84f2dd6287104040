import ReportComposeScreen from '../../../screens/reports/ReportComposeScreen';
import ReportIndexScreen from '../../../screens/reports/ReportIndexScreen';
import ReportScreen from '../../../screens/reports/ReportScreen';

export const reportsStack = {
  tabScreens: { Reports: ReportIndexScreen },
  screens: { Report: ReportScreen, ReportCompose: ReportComposeScreen },
};
