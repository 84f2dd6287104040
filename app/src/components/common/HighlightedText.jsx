import { splitSearchTerms } from '@intray/rules/search.js';
import { Text } from 'react-native';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import { splitByRanges } from '../../utils/textRanges';
import AppText from '../common/AppText';

const { surface, text: textClasses } = PILL_TONE_CLASSES.warning;

const HighlightedText = ({ text, query, ...props }) => (
  <AppText {...props}>
    {splitByRanges(text, findMatchRanges(text, query)).map((segment) =>
      segment.range ? (
        <Text key={segment.start} className={`font-bold ${surface} ${textClasses}`}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    )}
  </AppText>
);

function findMatchRanges(text, query) {
  const terms = [...splitSearchTerms(query), ...query.trim().split(/\s+/)];
  const escapedTerms = terms.map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const matches = text.matchAll(new RegExp(escapedTerms.join('|'), 'gi'));
  return [...matches].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

export default HighlightedText;
