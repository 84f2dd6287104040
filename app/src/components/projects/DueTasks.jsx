import { useCompanyDate } from '../../hooks/useCompanyDate';
import { usePagedList } from '../../hooks/usePagedList';
import { openScreen } from '../../services/navigation';
import { dueTaskStore } from '../../store/projectStore';
import AppButton from '../common/AppButton';
import RowGroup from '../common/RowGroup';
import TaskRow from './TaskRow';

const DueTasks = () => {
  const { items: tasks, hasNextPage, loadNextPage } = usePagedList(dueTaskStore);
  const { today } = useCompanyDate();
  return (
    <>
      <DueTaskGroup title="Due today" tasks={tasks.filter((task) => task.dueDate >= today)} />
      <DueTaskGroup title="Overdue" tasks={tasks.filter((task) => task.dueDate < today)} />
      {hasNextPage ? (
        <AppButton variant="text" label="Show more tasks" onPress={loadNextPage} />
      ) : null}
    </>
  );
};

const DueTaskGroup = ({ title, tasks }) =>
  tasks.length > 0 ? (
    <RowGroup title={title}>
      {tasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          caption={task.projectName}
          onPress={() => openScreen('Project', { id: task.projectId, taskId: task.id })}
        />
      ))}
    </RowGroup>
  ) : null;

export default DueTasks;
