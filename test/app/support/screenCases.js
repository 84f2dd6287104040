import { randomUUID } from 'node:crypto';
import { getTemplateDefinition } from '@intray/rules/approvals/definitions.js';
import { fireEvent, screen } from '@testing-library/react-native';
import DailyTotalsChart from '../../../app/src/components/reports/totals/DailyTotalsChart';
import { openScreen } from '../../../app/src/services/navigation';
import { getDirectory } from '../../../app/src/store/directoryStore';
import { getAccount } from '../../../app/src/store/sessionStore';
import { SAMPLE_COMPANY, SAMPLE_SECURE_MAIL_PASSWORD } from '../../../dev/sampleCompany/people';
import { pressButton } from './phoneApp';
import { findItem } from './sampleServer';

// By screen name: `getParams()` resolves to the route's params, each of `sheets` lists the buttons
// to press to open one sheet, and each of `states` is a function that brings up other content.

const EMPTY_LOGIN = { companyCode: '', userId: '' };

const findIdParams = async (path, isMatch) => ({ id: (await findItem(path, isMatch)).id });
const findColleague = () => getDirectory().findMemberByEmail(`mina.seo@${SAMPLE_COMPANY.domain}`);
const isMailApproval = (item) => item.type === 'mailApproval';
const isNotSecure = (item) => !item.secure;

async function findRoomParams() {
  const room = await findItem('/rooms');
  return { roomId: room.id, roomName: room.name };
}

async function createApprovalParams() {
  const template = await findItem('/approvals/templates');
  const definition = getTemplateDefinition(template, getAccount().member.id);
  return { id: randomUUID(), source: { definition } };
}

async function searchForCoffee() {
  fireEvent.changeText(screen.getByLabelText('Search all work'), 'coffee');
  await screen.findAllByText('coffee');
}

async function openHtmlMail() {
  await openInboxMail('New crop');
  await screen.findByLabelText('Mail content');
}

async function unlockSecureMail() {
  await openInboxMail('Sales incentives');
  fireEvent.changeText(await screen.findByLabelText('Mail password'), SAMPLE_SECURE_MAIL_PASSWORD);
  await pressButton('Unlock');
  await screen.findByText(/\.csv$/);
}

async function openInboxMail(subjectPrefix) {
  const isMatch = ({ subject }) => subject.startsWith(subjectPrefix);
  openScreen('MailThread', await findIdParams('/mail?folder=inbox', isMatch));
}

async function layOutChart() {
  const [container] = screen.UNSAFE_getByType(DailyTotalsChart).children;
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 326 } } });
  await screen.findAllByLabelText(/by day/);
}

export const SIGNED_OUT_CASES = {
  SignIn: {},
  RequestCode: { getParams: () => ({ login: EMPTY_LOGIN }) },
  RedeemCode: { getParams: () => ({ login: EMPTY_LOGIN }) },
};

export const NEW_MEMBER_CASES = { FirstPassword: {} };

export const UNIT_HEAD_CASES = {
  Home: { sheets: [['Open menu'], ['Write']] },
  Notifications: {},
  Search: { states: { results: searchForCoffee } },

  Mailbox: { sheets: [[/folders/i, 'New folder']] },
  MailThread: {
    getParams: () => findIdParams('/mail?folder=inbox', isNotSecure),
    sheets: [['More for this mail', /archive/], [/^Move/]],
    states: { 'an HTML mail': openHtmlMail, 'an unlocked secure mail': unlockSecureMail },
  },
  MailCompose: { sheets: [[/^Options/], [/^Attach/]] },
  MailApproval: {
    getParams: () => findIdParams('/approvals?filter=toApprove', isMailApproval),
    sheets: [['Reject']],
  },
  MailSettings: { sheets: [[/signature/i], [/^Block/]] },

  Reports: { sheets: [['Filters'], ['Export']] },
  Report: {
    getParams: () => findIdParams('/reports?type=daily'),
    sheets: [['Print or share']],
    states: { 'its readers': () => pressButton(/^Readers/, 'radio') },
  },
  ReportCompose: { getParams: () => ({ type: 'daily' }), sheets: [[/^Form:/]] },
  TeamDay: {},
  ReportTotals: { states: { 'its chart': layOutChart } },
  AwayDates: { sheets: [[/^Add/]] },

  Approvals: {},
  Approval: {
    getParams: () => findIdParams('/approvals?filter=toApprove', (item) => !isMailApproval(item)),
    sheets: [['Return']],
  },
  ApprovalTemplatePicker: {},
  ApprovalCompose: { getParams: createApprovalParams },

  Messaging: {},
  Room: { getParams: () => findIdParams('/rooms'), sheets: [[/^Emoticon/]] },
  RoomCreate: {},
  RoomMembers: { getParams: findRoomParams, sheets: [['Add members']] },
  Meeting: { getParams: findRoomParams },

  Notes: {},
  Note: { getParams: () => findIdParams('/notes?folder=inbox', isNotSecure) },
  NoteCompose: {},
  NotePin: {},

  Projects: { sheets: [['New project']] },
  Project: {
    getParams: () => findIdParams('/projects'),
    sheets: [['Project options']],
    states: {
      comments: () => pressButton(/^Comments/, 'radio'),
      activity: () => pressButton('Activity', 'radio'),
    },
  },
  ProjectMembers: { getParams: () => findIdParams('/projects') },
  TaskCompose: {
    getParams: async () => ({ projectId: (await findItem('/projects')).id }),
    sheets: [[/^Assignee/]],
  },

  Archive: { sheets: [['New folder']] },
  ArchiveFolder: { getParams: () => findIdParams('/archive/folders') },
  ArchiveItem: { getParams: () => findIdParams('/archive'), sheets: [[/^Options/, /^Share with/]] },
  SharedWithMe: {},

  OrgChart: {},
  Member: {
    getParams: () => ({ id: findColleague().id }),
    sheets: [['Add to My Group', 'New group']],
  },
  MyGroup: { getParams: () => ({ id: getDirectory().groups[0].id }) },

  More: { sheets: [[/^Appearance/]] },
  MyProfile: { sheets: [[/^Phone/], [/^Recovery/]] },
  Password: {},
  NotificationPreferences: {},
  DevicePermissions: {},
};

export const ADMINISTRATOR_CASES = {
  Admin: {},
  AdminMembers: {},
  AdminMember: { getParams: () => ({ id: findColleague().id }) },
  MemberEditor: {},
  MemberImport: {},
  AdminUnits: { sheets: [[/^(New|Add) unit/]] },
  CompanySettings: {},
  TestMail: {},
  AuditLog: {},
  SharedAddresses: { sheets: [[/^(New|Add)/]] },
  ApprovalTemplates: {},
  ApprovalTemplateEditor: {
    getParams: async () => ({ template: await findItem('/approvals/templates') }),
  },
  ReportForms: {},
  ReportFormEditor: {
    getParams: async () => ({ reportForm: await findItem('/reports/forms') }),
    sheets: [[/^Add.* field/]],
  },
};
