import { MAX_STYLE_SHEET_LENGTH } from '@intray/rules/incomingMail/limits.js';
import { find, generate, parse, walk } from 'css-tree';

// Presentation only: nothing that positions content over other content, animates or runs code.
const ALLOWED_PROPERTY_PATTERN = new RegExp(
  `^(${`align background border box clear color direction display flex float font gap height justify
    letter line list margin max min opacity overflow padding table text vertical visibility white
    width word`.replace(/\s+/g, '|')})(-[a-z-]+)?$`,
  'i',
);
const ALLOWED_FUNCTION_PATTERN = /^(rgba?|hsla?|calc|min|max|(linear|radial)-gradient)$/i;
// The viewer takes its height from the content, so the content must not depend on that height.
const VIEWPORT_HEIGHT_UNIT_PATTERN = /^[sld]?v(h|b|min|max)$/i;
// The viewer also adapts the colors to dark mode itself.
const UNSUPPORTED_MEDIA_PATTERN = /height|orientation|aspect-ratio|prefers-color-scheme/i;

/** Removes from `css` whatever loads a resource or escapes the layout. `context` is css-tree's. */
export function sanitizeCss(css, context) {
  if (css.length > MAX_STYLE_SHEET_LENGTH) return '';
  const tree = parse(css, { context });
  walk(tree, (node, item, list) => {
    if (!list || isAllowedNode(node)) return undefined;
    list.remove(item);
    return walk.skip;
  });
  return generate(tree);
}

function isAllowedNode(node) {
  switch (node.type) {
    case 'Atrule':
      return isAllowedMediaRule(node);
    case 'Rule':
      return node.prelude.type === 'SelectorList';
    case 'Declaration':
      return ALLOWED_PROPERTY_PATTERN.test(node.property) && !find(node.value, isForbiddenValue);
    default:
      // Unparsed text, and the <!-- --> that Outlook puts around a style sheet.
      return !['Raw', 'CDO', 'CDC', 'Comment'].includes(node.type);
  }
}

const isAllowedMediaRule = ({ name, prelude }) =>
  name.toLowerCase() === 'media' &&
  prelude?.type === 'AtrulePrelude' &&
  !UNSUPPORTED_MEDIA_PATTERN.test(generate(prelude));

const isForbiddenValue = ({ type, name, unit }) =>
  type === 'Url' ||
  type === 'Raw' ||
  (type === 'Function' && !ALLOWED_FUNCTION_PATTERN.test(name)) ||
  (type === 'Dimension' && VIEWPORT_HEIGHT_UNIT_PATTERN.test(unit));
