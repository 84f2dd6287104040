import { findMentions } from '@intray/rules/mentions.js';
import { find as findLinks } from 'linkifyjs';
import { useMemo } from 'react';
import { Linking, Text } from 'react-native';
import { showErrorToast } from '../../services/toasts';
import { TEXT_TONE_CLASSES } from '../../theme/tones';
import { splitByRanges } from '../../utils/textRanges';
import AppText from './AppText';

// Without a scheme or "www.", a file name such as "plan.zip" would become a link.
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)/i;

/** A member's text as typed, with web addresses tappable and `mentionedMembers` in bold. */
const LinkedText = ({ text, mentionedMembers = [], variant = 'reading', ...props }) => {
  const links = useMemo(
    () => findLinks(text, 'url').filter((link) => WEB_ADDRESS_PATTERN.test(link.value)),
    [text],
  );
  const segments = splitByRanges(text, [...links, ...findMentions(text, mentionedMembers)]);
  const accentClasses = props.tone === 'inverse' ? '' : TEXT_TONE_CLASSES.action;

  return (
    <AppText selectable variant={variant} {...props}>
      {segments.map(({ start, text: segmentText, range }) => {
        if (!range) return segmentText;
        return range.href ? (
          <Text
            key={start}
            role="link"
            onPress={() => Linking.openURL(range.href).catch(showErrorToast)}
            className={`underline ${accentClasses}`}
          >
            {segmentText}
          </Text>
        ) : (
          <Text key={start} className={`font-bold ${accentClasses}`}>
            {segmentText}
          </Text>
        );
      })}
    </AppText>
  );
};

export default LinkedText;
