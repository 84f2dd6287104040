/** The screen that each `link.type` opens. The rest of the link becomes its params. */
export const SCREENS_BY_LINK_TYPE = {
  mail: 'MailThread',
  mailApproval: 'MailApproval',
  mailDraft: 'MailCompose',
  report: 'Report',
  reportDuty: 'ReportCompose',
  approval: 'Approval',
  note: 'Note',
  chat: 'Room',
  project: 'Project',
  archive: 'ArchiveItem',
  member: 'Member',
};
