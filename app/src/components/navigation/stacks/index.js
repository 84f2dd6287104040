import { adminStack } from './adminStack';
import { approvalsStack } from './approvalsStack';
import { archiveStack } from './archiveStack';
import { homeStack } from './homeStack';
import { incomingMailStack } from './incomingMailStack';
import { mailboxStack } from './mailboxStack';
import { mailSendingStack } from './mailSendingStack';
import { moreStack } from './moreStack';
import { notesStack } from './notesStack';
import { orgStack } from './orgStack';
import { projectsStack } from './projectsStack';
import { reportsStack } from './reportsStack';
import { reportTeamStack } from './reportTeamStack';
import { roomsStack } from './roomsStack';

// A feature's `tabScreens` keep the tab bar. Its `screens` open on one shared stack above them,
// so that Back always returns to where an item was opened from.
const STACKS = [
  adminStack,
  approvalsStack,
  archiveStack,
  homeStack,
  incomingMailStack,
  mailboxStack,
  mailSendingStack,
  moreStack,
  notesStack,
  orgStack,
  projectsStack,
  reportsStack,
  reportTeamStack,
  roomsStack,
];

export const TAB_SCREENS = Object.assign({}, ...STACKS.map((stack) => stack.tabScreens));
export const FULL_SCREENS = Object.assign({}, ...STACKS.map((stack) => stack.screens));
