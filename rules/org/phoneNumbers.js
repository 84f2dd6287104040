const NUMBER_PATTERN = /\+?[\s(]*\d[\d\s().\u2010-\u2015/-]*/;
const MIN_FULL_NUMBER_DIGIT_COUNT = 8;

/**
 * Returns the first number in `text` as digits with an optional "+", or '' if there is none.
 * Members type their own number, so "*" and "#" never pass: a carrier would run them as a command.
 */
export function toDialString(text) {
  // The "(0)" of "+44 (0)20" is dialed only without the country code.
  const cleanText = text.normalize('NFKC').replace(/(\+\d+\s*)\(0\)/, '$1');
  const [numberText = ''] = NUMBER_PATTERN.exec(cleanText) ?? [];
  // A slash follows either an area code or a whole first number.
  const parts = numberText.split('/').map((part) => part.replace(/[^\d+]/g, ''));
  return parts[0].length >= MIN_FULL_NUMBER_DIGIT_COUNT ? parts[0] : parts.join('');
}
