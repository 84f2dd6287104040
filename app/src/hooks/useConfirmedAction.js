import { requestConfirmation } from '../store/confirmationStore';
import { useAction } from './useAction';

/** Like `useAction`, but first shows `confirmation` (see `requestConfirmation`). */
export const useConfirmedAction = (confirmation, action) =>
  useAction(async () => {
    if (await requestConfirmation(confirmation)) await action();
  });
