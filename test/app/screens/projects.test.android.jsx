import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/fakeRoutes';
import { installFakeServer } from '../support/fakeSession';
import { pressButton, renderPhoneApp, submitSignIn } from '../support/phoneApp';

test('a refused status change is explained and undone on screen', async () => {
  const projectId = randomUUID();
  const task = { id: randomUUID(), projectId, title: 'Order cups', status: 'todo', dueDate: null };
  const project = {
    id: projectId,
    name: 'Spring expo',
    memberIds: [],
    taskCount: 1,
    doneCount: 0,
    progress: 0,
  };
  const server = installFakeServer({
    'GET /projects': { items: [project] },
    'GET /projects/due-tasks': { items: [] },
    [`GET /projects/${projectId}`]: { ...project, tasks: [task], comments: [] },
    [`PATCH /projects/${projectId}/tasks/${task.id}`]: createErrorResponse(
      500,
      'internal',
      'Try again',
    ),
  });
  await renderPhoneApp();
  await submitSignIn(server.login);
  await pressButton('Projects');
  await pressButton(/Spring expo/);

  await pressButton('Done: Order cups', 'checkbox');
  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Done: Order cups' })).not.toBeChecked();
});
