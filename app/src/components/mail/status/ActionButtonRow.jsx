import { View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { requestConfirmation } from '../../../store/confirmationStore';
import AppButton from '../../common/AppButton';

/** `actions` are `{label, icon, variant, confirmation, run}`. Falsy entries are skipped. */
const ActionButtonRow = ({ actions }) => {
  const availableActions = actions.filter(Boolean);
  return availableActions.length > 0 ? (
    <View className="flex-row flex-wrap gap-2">
      {availableActions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  ) : null;
};

const ActionButton = ({ confirmation, run, ...buttonProps }) => {
  const [runAction, isRunning] = useAction(async () => {
    if (!confirmation || (await requestConfirmation(confirmation))) await run();
  });
  return (
    <AppButton
      variant="outline"
      isLoading={isRunning}
      onPress={runAction}
      className="grow basis-[40%]"
      {...buttonProps}
    />
  );
};

export default ActionButtonRow;
