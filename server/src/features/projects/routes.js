import {
  newProjectSchema,
  newTaskSchema,
  projectMembersSchema,
  taskChangesSchema,
} from '@intray/rules/projects/schemas.js';
import { commentSchema, nameInputSchema, pageQuerySchema } from '@intray/rules/schemas.js';
import { listActivities } from './activity.js';
import { addProjectComment } from './addProjectComment.js';
import { listDueTasks } from './dueTasks.js';
import { createProject, renameProject } from './editProjects.js';
import { createTask, deleteTask, updateTask } from './editTasks.js';
import { addProjectMembers, removeProjectMember } from './membership.js';
import { getProjectDetail, listProjects } from './queries.js';

export const projectRoutes = [
  {
    method: 'GET',
    url: '/projects',
    summary: 'List my projects',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listProjects(context, member, query),
  },
  {
    method: 'POST',
    url: '/projects',
    summary: 'Create a project',
    body: newProjectSchema,
    handleInTransaction: ({ tx, member, body }) => createProject(tx, member, body),
  },
  {
    method: 'GET',
    url: '/projects/due-tasks',
    summary: 'List my open tasks that are due today or overdue',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listDueTasks(context, member, query),
  },
  {
    method: 'GET',
    url: '/projects/:id',
    summary: 'A project with its progress, tasks and comments',
    handle: ({ context, member, params }) => getProjectDetail(context, member, params.id),
  },
  {
    method: 'PATCH',
    url: '/projects/:id',
    summary: 'Rename a project',
    body: nameInputSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      renameProject(tx, member, params.id, body.name),
  },
  {
    method: 'POST',
    url: '/projects/:id/members',
    summary: 'Add members to a project',
    body: projectMembersSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addProjectMembers(tx, member, params.id, body.memberIds),
  },
  {
    method: 'DELETE',
    url: '/projects/:id/members/:memberId',
    summary: 'Leave a project or remove a member; their open tasks become unassigned',
    handleInTransaction: ({ tx, member, params }) =>
      removeProjectMember(tx, member, params.id, params.memberId),
  },
  {
    method: 'POST',
    url: '/projects/:id/tasks',
    summary: 'Add a task',
    body: newTaskSchema,
    handleInTransaction: ({ tx, member, params, body }) => createTask(tx, member, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/projects/:id/tasks/:taskId',
    summary: 'Change the title, status, assignee or due date of a task',
    body: taskChangesSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      updateTask(tx, member, params.id, params.taskId, body),
  },
  {
    method: 'DELETE',
    url: '/projects/:id/tasks/:taskId',
    summary: 'Delete a task',
    handleInTransaction: ({ tx, member, params }) =>
      deleteTask(tx, member, params.id, params.taskId),
  },
  {
    method: 'POST',
    url: '/projects/:id/comments',
    summary: 'Comment on a project',
    body: commentSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addProjectComment(tx, member, params.id, body),
  },
  {
    method: 'GET',
    url: '/projects/:id/activity',
    summary: 'List the activity log of a project',
    query: pageQuerySchema,
    handle: ({ context, member, params, query }) =>
      listActivities(context, member, params.id, query),
  },
];
