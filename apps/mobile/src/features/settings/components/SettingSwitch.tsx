import type { SettingsEdit } from '@office/core/settings';
import { useState, type ReactElement } from 'react';

import { Choice } from '@/components';
import { askToNotify } from '@/features/reminders';

import { useEditSettings } from '../hooks/settings';

interface SettingSwitchProps {
  label: string;
  detail?: string;
  stored: boolean;
  editFor: (isOn: boolean) => SettingsEdit;
  /** Switching it on has the system ask for leave to show notifications. */
  notifies?: boolean;
}

/** Saves as it is tapped. It moves at once, and back if the save fails. */
export function SettingSwitch({
  stored,
  editFor,
  notifies,
  ...words
}: SettingSwitchProps): ReactElement {
  const editSettings = useEditSettings();
  const [wanted, setWanted] = useState(stored);
  return (
    <Choice
      {...words}
      role="switch"
      writes
      checked={editSettings.isPending ? wanted : stored}
      onChange={(isOn) => {
        setWanted(isOn);
        editSettings.mutate(editFor(isOn));
        if (isOn && notifies) void askToNotify();
      }}
    />
  );
}
