import MemberScreen from '../../../screens/org/MemberScreen';
import MyGroupScreen from '../../../screens/org/MyGroupScreen';
import OrgChartScreen from '../../../screens/org/OrgChartScreen';

export const orgStack = {
  tabScreens: { OrgChart: OrgChartScreen },
  screens: { Member: MemberScreen, MyGroup: MyGroupScreen },
};
