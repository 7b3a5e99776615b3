import type { ComponentProps } from 'react';

import { createSlot } from '@/components';

import type { TimeGrid } from './TimeGrid';

/** Filled by the shell's `GestureRoot`. */
export const TimeGridSlot = createSlot<ComponentProps<typeof TimeGrid>>();
