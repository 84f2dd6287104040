import { NOTIFICATION_MODULES } from '@intray/rules/modules.js';
import AppText from '../../components/common/AppText';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import SwitchRow from '../../components/fields/SwitchRow';
import { MODULES } from '../../constants/modules';
import { setMutedModules, useMutedModules } from '../../store/profileStore';

const NotificationPreferencesScreen = () => {
  const mutedModules = useMutedModules();

  function setModuleEnabled(moduleName, isEnabled) {
    const otherModules = mutedModules.filter((name) => name !== moduleName);
    setMutedModules(isEnabled ? otherModules : [...otherModules, moduleName]);
  }

  return (
    <Screen title="Notifications">
      <ScrollBody>
        <RowGroup title="Notify me about">
          {NOTIFICATION_MODULES.map((name) => (
            <SwitchRow
              key={name}
              {...MODULES[name]}
              value={!mutedModules.includes(name)}
              onChange={(isEnabled) => setModuleEnabled(name, isEnabled)}
              className="px-4 py-2.5"
            />
          ))}
        </RowGroup>
        <AppText tone="secondary">
          This applies on all your devices. With a module off, its items still arrive and count as
          unread.
        </AppText>
      </ScrollBody>
    </Screen>
  );
};

export default NotificationPreferencesScreen;
