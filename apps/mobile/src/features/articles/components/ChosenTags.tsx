import type { ReactElement } from 'react';

import { ChosenChips } from '@/features/organization';

export interface ChosenTagsProps {
  names: string[];
  onChange: (names: string[]) => void;
}

export function ChosenTags({ names, onChange }: ChosenTagsProps): ReactElement {
  return (
    <ChosenChips
      chosen={names.map((name) => ({ id: name, name }))}
      onRemove={(removed) => onChange(names.filter((name) => !removed.includes(name)))}
    />
  );
}
