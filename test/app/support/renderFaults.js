import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';

const FAILURE_TEXT_PATTERN =
  /^(Something went wrong|Could not (load|refresh)|No longer available|Connection required)/;
// The icon library draws this for a name that its font lacks.
const MISSING_GLYPH = '?';

/** Lists what is on screen that a browser tolerates but a phone does not, and failure notices. */
export function listRenderFaults() {
  const root = screen.toJSON();
  const classFaults = [...getWarnings().keys()].map((name) => `No native style for class ${name}`);
  return [...listNodeFaults(root), ...listModalFaults(root), ...classFaults];
}

const listNodeFaults = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child === 'string' ? listTextFaults(child, node) : listNodeFaults(child),
  );

function listTextFaults(text, parent) {
  if (parent.type !== 'Text') return [`Text outside <Text>: "${text}"`];
  if (FAILURE_TEXT_PATTERN.test(text)) return [`Failure notice: "${text}"`];
  const isIcon = StyleSheet.flatten(parent.props.style)?.fontFamily === 'MaterialDesignIcons';
  return isIcon && text === MISSING_GLYPH ? ['Icon name that the font lacks'] : [];
}

function listModalFaults(node) {
  const modals = listChildModals(node);
  if (modals.length > 1) return ['Sibling modals, of which iOS presents only the first'];
  return modals.flatMap(listModalFaults);
}

const listChildModals = (node) =>
  (node.children ?? []).flatMap((child) =>
    child.type === 'Modal' ? [child] : listChildModals(child),
  );
