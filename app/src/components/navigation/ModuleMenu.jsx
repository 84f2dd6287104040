import { MODULE_SHORTCUTS } from '../../constants/modules';
import { openTabScreen } from '../../services/navigation';
import { useHomeValue } from '../../store/homeStore';
import { closeSideMenu, useSideMenuStore } from '../../store/sideMenuStore';
import SideMenu from './SideMenu';
import SideMenuItem from './SideMenuItem';

const ENTRIES = [
  { label: 'Home', icon: 'home-variant-outline', screen: 'Home' },
  ...MODULE_SHORTCUTS,
];

const ModuleMenu = ({ activeScreen }) =>
  useSideMenuStore((state) => state.isOpen) ? (
    <SideMenu label="Modules" onClose={closeSideMenu}>
      {ENTRIES.map((entry) => (
        <ModuleMenuItem key={entry.screen} entry={entry} isActive={entry.screen === activeScreen} />
      ))}
    </SideMenu>
  ) : null;

const ModuleMenuItem = ({ entry, isActive }) => (
  <SideMenuItem
    label={entry.label}
    icon={entry.icon}
    count={useHomeValue(entry.countKey)}
    isActive={isActive}
    onPress={() => {
      closeSideMenu();
      openTabScreen(entry.screen);
    }}
  />
);

export default ModuleMenu;
