import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';

const ProjectProgress = ({ project, percentVariant = 'strong' }) => {
  const { progress, doneCount, taskCount } = project;
  if (progress === null) return <AppText tone="secondary">No tasks yet</AppText>;
  const tone = doneCount === taskCount ? 'good' : 'action';
  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between gap-2">
        <AppText tone="secondary" className="shrink">
          {doneCount} of {formatCount(taskCount, 'task')} done
        </AppText>
        <AppText variant={percentVariant} tone={tone}>
          {progress}%
        </AppText>
      </View>
      <ProgressBar label="Progress" percent={progress} tone={tone} />
    </View>
  );
};

export default ProjectProgress;
