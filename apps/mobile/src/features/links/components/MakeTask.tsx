import type { LinkTarget } from '@office/core/links';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSlot, type MenuAction } from '@/components';

interface TaskSource {
  origin: LinkTarget;
  /** What the task starts out saying. */
  text: string;
}

export interface MakeTaskProps {
  source?: TaskSource;
  onClose: () => void;
}

/** The dialog for a new task. It belongs to boards, which stand above the features that open it. */
export const MakeTaskSlot = createSlot<MakeTaskProps>();

interface MakeTask {
  actionFor: (source: TaskSource) => MenuAction;
  /** Put it beside the menu. */
  dialog: ReactNode;
}

export function useMakeTask(): MakeTask {
  const { t } = useTranslation('links');
  const [chosen, setChosen] = useState<TaskSource>();
  return {
    actionFor: (source) => ({
      icon: 'checkbox-outline',
      label: t('makeTask'),
      writes: true,
      onPress: () => setChosen(source),
    }),
    dialog: chosen && <MakeTaskSlot.View source={chosen} onClose={() => setChosen(undefined)} />,
  };
}
