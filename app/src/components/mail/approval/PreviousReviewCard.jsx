import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { useCompany } from '../../../store/sessionStore';
import { PILL_TONE_CLASSES } from '../../../theme/tones';
import { REVIEW_FIELDS } from '../../../utils/mailReviewFields';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import NoticeStrip from '../../common/NoticeStrip';

const { good, danger } = PILL_TONE_CLASSES;
const PART_CLASSES = {
  same: '',
  added: `underline ${good.surface} ${good.text}`,
  removed: `line-through ${danger.surface} ${danger.text}`,
};

/** My earlier decision on a resubmitted mail, beside what has changed since. */
const PreviousReviewCard = ({ previous: { outcome, comment, changes } }) => {
  const { timeZone } = useCompany();
  return (
    <Card title="What changed">
      <NoticeStrip
        icon="comment-quote"
        title={`You ${outcome} an earlier version`}
        message={comment}
      />
      {changes.length === 0 ? <AppText>Nothing has changed since then.</AppText> : null}
      {changes.map((change) => (
        <View key={change.field} className="gap-1">
          <AppText variant="overline">{REVIEW_FIELDS[change.field]?.label ?? 'Message'}</AppText>
          <DiffText parts={change.parts ?? createReplacementParts(change, timeZone)} />
        </View>
      ))}
    </Card>
  );
};

// Without the space, "15" replaced by "8" would read as "158".
const DiffText = ({ parts }) => (
  <AppText selectable={false}>
    {parts.map(({ type, text }, index) => (
      <Fragment key={index}>
        {type === 'added' && parts[index - 1]?.type === 'removed' ? ' ' : null}
        <Text className={PART_CLASSES[type]}>{text}</Text>
      </Fragment>
    ))}
  </AppText>
);

function createReplacementParts({ field, before, after }, timeZone) {
  const { formatValue } = REVIEW_FIELDS[field];
  return [
    { type: 'removed', text: formatValue(before, timeZone) },
    { type: 'same', text: '\n' },
    { type: 'added', text: formatValue(after, timeZone) },
  ];
}

export default PreviousReviewCard;
