import type { ListedTask } from '@office/core/boards';

import { createSlot } from '@/components';

/** The tick that finishes a board task. Boards lie above this feature, so the shell fills it in. */
export const TaskTickSlot = createSlot<{ task: ListedTask }>();
