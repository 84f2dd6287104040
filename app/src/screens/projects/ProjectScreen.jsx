import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import { View } from 'react-native';
import ChipRow from '../../components/common/ChipRow';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import ActivityLog from '../../components/projects/ActivityLog';
import ProjectComments from '../../components/projects/ProjectComments';
import ProjectMenu from '../../components/projects/ProjectMenu';
import TaskList from '../../components/projects/TaskList';
import TaskSheet from '../../components/projects/TaskSheet';
import { useCachedData } from '../../hooks/useCachedData';
import { projectStore } from '../../store/projectStore';

const ProjectScreen = ({ route }) => {
  const { id, taskId, commentId } = route.params;
  const source = useCachedData(projectStore, id);
  const [section, setSection] = useState(commentId ? 'comments' : 'tasks');
  const [openTaskId, setOpenTaskId] = useState(taskId);
  const project = source.data;
  const openTask = project?.tasks.find((task) => task.id === openTaskId);

  return (
    <Screen
      title={project?.name ?? 'Project'}
      subtitle={project && formatCount(project.memberIds.length, 'member')}
      actions={project && <ProjectMenu project={project} />}
    >
      <Loaded source={source}>
        {() => (
          <>
            <SectionChips project={project} value={section} onChange={setSection} />
            {section === 'tasks' ? (
              <TaskList project={project} onRefresh={source.refresh} onOpenTask={setOpenTaskId} />
            ) : null}
            {section === 'comments' ? <ProjectComments project={project} /> : null}
            {section === 'activity' ? <ActivityLog projectId={id} /> : null}
          </>
        )}
      </Loaded>
      {openTask ? (
        <TaskSheet project={project} task={openTask} onClose={() => setOpenTaskId(null)} />
      ) : null}
    </Screen>
  );
};

const SectionChips = ({ project: { comments }, value, onChange }) => (
  <View className="w-full max-w-3xl self-center pt-2">
    <ChipRow
      label="Section"
      options={[
        { value: 'tasks', label: 'Tasks' },
        {
          value: 'comments',
          label: comments.length > 0 ? `Comments ${comments.length}` : 'Comments',
        },
        { value: 'activity', label: 'Activity' },
      ]}
      value={value}
      onChange={onChange}
    />
  </View>
);

export default ProjectScreen;
