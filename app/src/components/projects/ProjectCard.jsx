import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { MODULES } from '../../constants/modules';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ProjectProgress from './ProjectProgress';

const ProjectCard = ({ project }) => {
  const creator = useDirectory().getMember(project.createdBy);
  return (
    <Card onPress={() => openScreen('Project', { id: project.id })} className="mx-4 mb-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          isSolid
          size="medium"
          icon={MODULES.project.icon}
          tone={project.progress === 100 ? 'good' : 'brand'}
        />
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="meta" numberOfLines={1}>
            {formatCount(project.memberIds.length, 'member')} · Started by {creator.name}
          </AppText>
        </View>
      </View>
      <ProjectProgress project={project} />
    </Card>
  );
};

export default ProjectCard;
