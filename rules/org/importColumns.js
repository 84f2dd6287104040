import { MEGABYTE } from '../limits.js';
import { MAX_IMPORT_BYTES } from './limits.js';

/** The columns of a member import. A header may use the `label` or one of the `aliases`. */
export const IMPORT_COLUMNS = [
  {
    field: 'userId',
    label: 'User ID',
    isRequired: true,
    aliases: [
      'Login',
      'Login ID',
      'Username',
      'Employee ID',
      'Employee number',
      'ID',
      '아이디',
      '사번',
    ],
  },
  { field: 'name', label: 'Name', isRequired: true, aliases: ['Full name', '이름', '성명'] },
  {
    field: 'email',
    label: 'Email',
    isRequired: true,
    aliases: ['Work email', 'Work address', 'Email address', 'Mail', '이메일'],
  },
  {
    field: 'recoveryEmail',
    label: 'Recovery email',
    aliases: ['Recovery address', 'Personal email', '개인 이메일'],
  },
  {
    field: 'phone',
    label: 'Phone',
    aliases: ['Phone number', 'Mobile', 'Telephone', '전화번호', '휴대폰'],
  },
  { field: 'title', label: 'Title', aliases: ['Job title', 'Position', '직급', '직위'] },
  { field: 'unit', label: 'Unit', aliases: ['Unit path', 'Department', '부서'] },
  { field: 'role', label: 'Role', aliases: ['권한'] },
];

export const IMPORT_SIZE_MESSAGE = `The file is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB. Split it and import each part.`;
