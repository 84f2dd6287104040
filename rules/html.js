import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

/**
 * A template tag that escapes every value except the result of another `markup` template.
 * Arrays are joined; null, undefined and false render nothing. Call `String()` on the result.
 */
export const markup = (strings, ...values) =>
  new HtmlFragment(strings.reduce((html, text, index) => html + toHtml(values[index - 1]) + text));

function toHtml(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(toHtml).join('');
  return value === undefined || value === null || value === false ? '' : escapeHtml(value);
}
