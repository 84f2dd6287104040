import { recordModalDismissal, runAfterModalCloses } from '../../utils/modals';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu of `actions`: `{label, subtitle, icon, tone, onPress}`. Falsy entries are skipped. */
const ActionSheet = ({ title, actions, onClose }) => (
  <Sheet title={title} onClose={onClose} isPadded={false}>
    {actions.filter(Boolean).map((action, index) => (
      <ListRow
        key={index}
        title={action.label}
        subtitle={action.subtitle}
        icon={action.icon}
        tone={action.tone}
        trailing={null}
        onPress={() => {
          onClose();
          // The action may open a system picker before this sheet has unmounted.
          recordModalDismissal();
          runAfterModalCloses(action.onPress);
        }}
      />
    ))}
  </Sheet>
);

export default ActionSheet;
