import { useState } from 'react';
import AppButton from '../common/AppButton';
import RowGroup from '../common/RowGroup';

/** A RowGroup of the first `collapsedCount` of `items`, a button for the rest, and `children`. */
const CollapsedRowGroup = ({ title, items, collapsedCount, renderItem, children }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <RowGroup title={title}>
      {shownItems.map(renderItem)}
      {items.length > collapsedCount ? (
        <AppButton
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
      {children}
    </RowGroup>
  );
};

export default CollapsedRowGroup;
