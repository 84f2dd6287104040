import { useEffect, useId } from 'react';
import { ScrollView, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { answerConfirmation, useConfirmationStore } from '../../store/confirmationStore';
import AppButton from './AppButton';
import AppText from './AppText';
import IconTile from './IconTile';

/** Shows the dialog of `requestConfirmation`. It is a plain view, so it can cover an open sheet. */
const ConfirmHost = () => {
  const hostId = useId();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const isTopHost = useConfirmationStore((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    const updateHostIds = (update) =>
      useConfirmationStore.setState((state) => ({ hostIds: update(state.hostIds) }));
    updateHostIds((ids) => [...ids, hostId]);
    return () => updateHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId]);

  return confirmation && isTopHost ? <ConfirmDialog {...confirmation} /> : null;
};

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = 'alert-circle',
  tone = 'danger',
}) => {
  const cancelDialog = () => answerConfirmation(false);
  useBackButton(cancelDialog);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 z-50 items-center justify-center bg-black/50 p-6"
    >
      <View className="w-full max-w-sm shrink gap-3 rounded-2xl bg-card p-6 dark:bg-card-dark">
        <ScrollView
          className="grow-0"
          contentContainerClassName="items-center gap-3"
          alwaysBounceVertical={false}
        >
          <IconTile icon={icon} tone={tone} size="round" />
          <AppText variant="heading" role="heading" className="text-center">
            {title}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {message}
          </AppText>
        </ScrollView>
        <View className="mt-2 flex-row gap-3">
          <AppButton
            label={cancelLabel}
            variant="outline"
            onPress={cancelDialog}
            className="flex-1"
          />
          <AppButton
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
            className="flex-1"
          />
        </View>
      </View>
    </View>
  );
};

export default ConfirmHost;
