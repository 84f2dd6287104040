import { adminStack } from './adminStack';
import { approvalsStack } from './approvalsStack';
import { archiveStack } from './archiveStack';
import { homeStack } from './homeStack';
import { mailStack } from './mailStack';
import { moreStack } from './moreStack';
import { notesStack } from './notesStack';
import { orgStack } from './orgStack';
import { projectsStack } from './projectsStack';
import { reportsStack } from './reportsStack';
import { roomsStack } from './roomsStack';

// A feature's `tabScreens` keep the tab bar. Its `screens` open on one shared stack above them,
// so that Back always returns to where an item was opened from.
const STACKS = [
  adminStack,
  approvalsStack,
  archiveStack,
  homeStack,
  mailStack,
  moreStack,
  notesStack,
  orgStack,
  projectsStack,
  reportsStack,
  roomsStack,
];

export const TAB_SCREENS = Object.assign({}, ...STACKS.map((stack) => stack.tabScreens));
export const FULL_SCREENS = Object.assign({}, ...STACKS.map((stack) => stack.screens));
