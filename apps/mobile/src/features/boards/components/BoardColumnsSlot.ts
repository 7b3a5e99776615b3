import type { ComponentProps } from 'react';

import { createSlot } from '@/components';

import type { BoardColumns } from './BoardColumns';

/** Filled by the shell's `GestureRoot`. */
export const BoardColumnsSlot = createSlot<ComponentProps<typeof BoardColumns>>();
