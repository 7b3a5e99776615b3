import { pathTo, type Branch, type Member, type Permission } from '@office/core/organization';

import { i18n } from '@/i18n';
import { inOneLine } from '@/i18n/lines';

/** The line under a member's name, which tells namesakes apart. */
export function placeOf({ title, departmentName }: Member): string {
  return inOneLine(title, departmentName);
}

export function pathName(tree: Branch[], id: string | null): string {
  return pathTo(tree, id)
    .map(({ name }) => name)
    .join(' › ');
}

export function permissionNames(permissions: Permission[]): string {
  return permissions
    .map((permission) => i18n.t(`organization:permissions.${permission}.name`))
    .join(', ');
}
