import { isTaskDone } from '@intray/rules/projects/tasks.js';
import { View } from 'react-native';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import FooterBar from '../common/FooterBar';
import PagedList from '../common/PagedList';
import ProjectProgress from './ProjectProgress';
import TaskDrafts from './TaskDrafts';
import TaskRow from './TaskRow';

const getItemKey = (task) => task.id;

const TaskList = ({ project, onRefresh, onOpenTask }) => {
  const { getMember } = useDirectory();
  const { id: projectId, tasks } = project;
  const items = [...tasks.filter((task) => !isTaskDone(task)), ...tasks.filter(isTaskDone)];

  const header = (
    <View className="gap-3 px-4 pb-3 pt-2">
      {tasks.length > 0 ? (
        <Card title={project.name}>
          <ProjectProgress project={project} percentVariant="figure" />
        </Card>
      ) : null}
      <TaskDrafts projectId={projectId} />
    </View>
  );

  const renderTask = (task) => (
    <Card isPadded={false} className="mx-4 mb-2">
      <TaskRow
        task={task}
        caption={task.assigneeId ? getMember(task.assigneeId).name : 'Unassigned'}
        onPress={() => onOpenTask(task.id)}
      />
    </Card>
  );

  return (
    <>
      <PagedList
        list={{ data: project, items, getItemKey, refresh: onRefresh }}
        header={header}
        renderItem={renderTask}
        empty={{
          icon: 'format-list-checks',
          title: 'No tasks yet',
          message: 'Add the first one. Progress shows here as tasks get done.',
        }}
      />
      <FooterBar>
        <AppButton
          icon="plus"
          label="Add task"
          onPress={() => openScreen('TaskCompose', { projectId })}
          className="flex-1"
        />
      </FooterBar>
    </>
  );
};

export default TaskList;
