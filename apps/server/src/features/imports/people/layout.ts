import { plainForm } from '@office/core/common';
import type { PersonField } from '@office/core/imports';

import type { Layout } from '../sheet';

/** Alone in its cell, or after a name as mail programs write it. */
const ADDRESS = /^(?:([^<>@\t;]*)<\s*)?(?:mailto:)?([^\s<>@,;|]+@[^\s<>@,;|]+)\s*>?$/i;

export function addressIn(cell: string): { email: string; name?: string } | undefined {
  const [, name, email] = ADDRESS.exec(plainForm(cell)) ?? [];
  return email ? { email, name: name?.replaceAll('"', '').trim() } : undefined;
}

// prettier-ignore
const headings: Record<PersonField, string[]> = {
  email: [
    'Work e-mail', 'Business e-mail', 'Company e-mail', 'Primary e-mail', 'Dienstliche E-Mail',
    'Geschäftliche E-Mail', '企业邮箱', '工作邮箱', '公司邮箱', 'E-mail', 'E-mail address', 'Mail',
    'E-Mail-Adresse', 'Mailadresse', '邮箱', '电子邮箱', '电子邮件', '邮箱地址', '邮件', '電子郵件', '郵箱',
  ],
  displayName: [
    'Full name', 'Display name', 'Employee name', 'Name', 'Employee', 'Vollständiger Name',
    'Anzeigename', 'Mitarbeiter', 'Mitarbeiter/in', '姓名', '员工姓名', '名字',
  ],
  firstName: ['First name', 'Given name', 'Forename', 'Vorname', '名'],
  lastName: ['Last name', 'Surname', 'Family name', 'Nachname', 'Familienname', '姓', '姓氏'],
  secondName: [
    'Second name', 'Nickname', 'Preferred name', 'English name', 'Chinese name', 'Zweitname',
    'Spitzname', 'Rufname', '英文名', '中文名', '别名', '昵称',
  ],
  title: [
    'Job title', 'Position', 'Stellenbezeichnung', 'Berufsbezeichnung', 'Funktion', 'Title', 'Job',
    'Stelle', 'Titel', '职位', '职务', '岗位', '职称', '头衔', '職位', '職稱',
  ],
  department: [
    'Department', 'Dept', 'Org unit', 'Org unit path', 'Abteilung', 'Organisationseinheit', 'Team',
    'Division', 'Bereich', '部门', '所属部门', '部門',
  ],
  role: ['Role', 'Access role', 'Rolle', 'Benutzerrolle', '角色'],
  workPhone: [
    'Work phone', 'Business phone', 'Office phone', 'Phone', 'Phone number', 'Telephone',
    'Telephone number', 'Tel', 'Telefon', 'Telefonnummer', 'Rufnummer', 'Durchwahl', '工作电话', '办公电话',
    '电话', '电话号码', '联系电话', '電話', 'Mobile', 'Mobile phone', 'Mobil', 'Handy', '手机', '手机号', '手机号码',
  ],
  office: [
    'Office', 'Office location', 'Work location', 'Location', 'Site', 'Büro', 'Buero', 'Standort',
    '办公室', '办公地点', '工作地点', '辦公室',
  ],
};

export const PEOPLE_LAYOUT: Layout<PersonField> = {
  headings,
  key: 'email',
  isKey: (cell) => addressIn(cell) !== undefined,
  order: ['email', 'displayName', 'title', 'department', 'role', 'workPhone'],
};
