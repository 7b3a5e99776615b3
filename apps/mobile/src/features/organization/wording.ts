import { pathTo, type Branch, type Member, type Permission } from '@office/core/organization';

import { i18n } from '@/i18n';
import { inAList, inOneLine } from '@/i18n/lines';

/** The line under a member's name, which tells namesakes apart. */
export function describeMember({ secondName, title, departmentName, office }: Member): string {
  return inOneLine(secondName, title, departmentName, office);
}

export function headLine({ head }: Pick<Branch, 'head'>): string {
  return head ? i18n.t('organization:departments.headedBy', { name: head.displayName }) : '';
}

export function pathName(tree: Branch[], id: string | null): string {
  return pathTo(tree, id)
    .map(({ name }) => name)
    .join(' › ');
}

export function permissionNames(permissions: Permission[]): string {
  return inAList(
    permissions.map((permission) => i18n.t(`organization:permissions.${permission}.name`)),
  );
}
