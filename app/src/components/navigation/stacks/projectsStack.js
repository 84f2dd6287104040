import ProjectMembersScreen from '../../../screens/projects/ProjectMembersScreen';
import ProjectScreen from '../../../screens/projects/ProjectScreen';
import ProjectsScreen from '../../../screens/projects/ProjectsScreen';
import TaskComposeScreen from '../../../screens/projects/TaskComposeScreen';

export const projectsStack = {
  tabScreens: { Projects: ProjectsScreen },
  screens: {
    Project: ProjectScreen,
    ProjectMembers: ProjectMembersScreen,
    TaskCompose: TaskComposeScreen,
  },
};
