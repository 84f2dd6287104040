import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import StatePill from '../common/StatePill';

/** The states of a report, after any `leadingPills`. Falsy pills are skipped. */
const ReportPills = ({ report, leadingPills = [] }) => {
  const { withdrawnAt, needsAnswer, version, externalEmails, attachmentIds, commentCount } = report;
  const pills = [
    ...leadingPills,
    withdrawnAt && { label: 'Withdrawn', icon: 'undo', tone: 'danger' },
    needsAnswer && { label: 'Needs an answer', icon: 'comment-question-outline', tone: 'danger' },
    version > 1 && { label: 'Edited', icon: 'pencil-outline' },
    externalEmails.length > 0 && { label: 'Outside', icon: 'earth', tone: 'warning' },
    attachmentIds.length > 0 && {
      label: formatCount(attachmentIds.length, 'file'),
      icon: 'paperclip',
    },
    commentCount > 0 && { label: formatCount(commentCount, 'comment'), icon: 'comment-outline' },
  ].filter(Boolean);

  return pills.length > 0 ? (
    <View className="flex-row flex-wrap gap-1.5">
      {pills.map((pill) => (
        <StatePill key={pill.label} {...pill} />
      ))}
    </View>
  ) : null;
};

export default ReportPills;
