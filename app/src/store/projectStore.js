import { projectsApi } from '../api/projects';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';
import { createStoreGroup } from './createStoreGroup';

const refreshOn = ['project.changed'];

export const projectListStore = createListStore({
  name: 'projects',
  fetchPage: projectsApi.listProjects,
  refreshOn,
});

export const projectStore = createCachedStore({
  name: 'project',
  load: projectsApi.getProject,
  refreshOn,
});

export const projectActivityStore = createListStore({
  name: 'projectActivity',
  fetchPage: projectsApi.listActivities,
  refreshOn,
});

export const dueTaskStore = createListStore({
  name: 'dueTasks',
  fetchPage: projectsApi.listDueTasks,
  refreshOn,
});

export const projectStoreGroup = createStoreGroup([
  projectListStore,
  projectStore,
  projectActivityStore,
  dueTaskStore,
]);

export const createProject = projectStoreGroup.defineWrite(projectsApi.createProject);
export const renameProject = projectStoreGroup.defineWrite(projectsApi.renameProject);
export const addProjectMembers = projectStoreGroup.defineWrite(projectsApi.addMembers);
export const removeProjectMember = projectStoreGroup.defineWrite(projectsApi.removeMember);
export const addProjectComment = projectStoreGroup.defineWrite(projectsApi.addComment);
