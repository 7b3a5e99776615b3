export { assertDepartments } from './departments';
export { holdersOf } from './holders';
export { identify } from './identify';
export type { Leaving } from './leaving';
export { assertActiveMembers, personOf } from './people';
export { activeColleague, holds, requirePermission } from './policy';
export { organizationRoutes } from './routes';
export { departments, members } from './tables';
