import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { getDevice } from '../../services/device';
import ListRow from '../common/ListRow';
import StatePill from '../common/StatePill';

export const PERMISSION_STATUS_PILLS = {
  granted: { label: 'Allowed', tone: 'good' },
  denied: { label: 'Refused', tone: 'danger' },
  undetermined: { label: 'Off', tone: 'warning' },
  unavailable: { label: 'Not needed', tone: 'secondary' },
};

/** A tap asks for the permission `name` if it is undetermined, or else opens the system settings. */
const PermissionRow = ({ name, ...rowProps }) => {
  const { permissions } = getDevice();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const readStatus = () => permissions.getStatus(name).then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [permissions, name]);

  const [changePermission] = useAction(async () => {
    if (status === 'undetermined') setStatus(await permissions.requestPermission(name));
    else await permissions.openSystemSettings();
  });

  return (
    <ListRow
      trailing={status ? <StatePill {...PERMISSION_STATUS_PILLS[status]} /> : null}
      onPress={status === 'unavailable' ? undefined : changePermission}
      {...rowProps}
    />
  );
};

export default PermissionRow;
