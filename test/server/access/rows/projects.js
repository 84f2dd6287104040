import { HIDDEN, PERSONAL_LIST, PRIVATE_MARKER, SAME_COMPANY } from '../policies.js';

/** Returns the URL parameters of a project with one overdue task of `owner`. */
async function createProject({ owner, reader }) {
  const { id } = await owner.post('/projects', { name: PRIVATE_MARKER, memberIds: [reader.id] });
  const fields = { title: PRIVATE_MARKER, assigneeId: owner.id, dueDate: '2020-01-01' };
  const task = await owner.post(`/projects/${id}/tasks`, fields);
  return { id, taskId: task.id, memberId: reader.id };
}

const createProjectRow = (operation, body) => [operation, HIDDEN, { create: createProject, body }];

export const PROJECT_ROWS = [
  ['GET /projects', PERSONAL_LIST, { create: createProject }],
  ['GET /projects/due-tasks', PERSONAL_LIST, { create: createProject }],
  [
    'POST /projects',
    SAME_COMPANY,
    { body: ({ reader }) => ({ name: 'Fair', memberIds: [reader.id] }) },
  ],
  createProjectRow('GET /projects/:id'),
  createProjectRow('PATCH /projects/:id', { name: 'Fair' }),
  createProjectRow('POST /projects/:id/members', ({ admin }) => ({ memberIds: [admin.id] })),
  createProjectRow('DELETE /projects/:id/members/:memberId'),
  createProjectRow('POST /projects/:id/tasks', { title: 'Book the hall' }),
  createProjectRow('PATCH /projects/:id/tasks/:taskId', { status: 'done' }),
  createProjectRow('DELETE /projects/:id/tasks/:taskId'),
  createProjectRow('POST /projects/:id/comments', { text: 'Thanks' }),
  createProjectRow('GET /projects/:id/activity'),
];
