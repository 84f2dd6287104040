import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import DueTasks from '../../components/projects/DueTasks';
import NewProjectSheet from '../../components/projects/NewProjectSheet';
import ProjectCard from '../../components/projects/ProjectCard';
import { MODULES } from '../../constants/modules';
import { usePagedList } from '../../hooks/usePagedList';
import { projectListStore } from '../../store/projectStore';

const ProjectsScreen = () => {
  const list = usePagedList(projectListStore);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: 'New project', icon: 'plus', onPress: () => setIsCreating(true) };

  return (
    <Screen title="Projects" actions={<IconButton variant="primary" {...createAction} />}>
      <PagedList
        list={list}
        header={
          <View className="gap-2 px-4 py-2">
            <DueTasks />
            {list.items.length > 0 ? <Section title="My projects" /> : null}
          </View>
        }
        renderItem={(project) => <ProjectCard project={project} />}
        empty={{
          icon: MODULES.project.icon,
          title: 'No projects yet',
          message: 'Share tasks with your colleagues and see how far along the work is.',
          action: createAction,
        }}
      />
      {isCreating ? <NewProjectSheet onClose={() => setIsCreating(false)} /> : null}
    </Screen>
  );
};

export default ProjectsScreen;
