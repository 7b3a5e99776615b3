import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, size, space } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Sheet } from './Dialog';

export interface MenuAction extends ActionProps {
  icon: IconName;
  label: string;
  destructive?: boolean;
}

interface ActionMenuProps {
  label: string;
  /** `false` stands for an action that the member may not take. */
  actions: (MenuAction | false)[];
  /** Stands above the actions. */
  header?: (close: () => void) => ReactNode;
}

/** A "…" button that opens a sheet of actions. */
export function ActionMenu({ label, actions, header }: ActionMenuProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const chosen = useRef<MenuAction['onPress']>(null);

  // A closing sheet hands the focus back, and would take it from a dialog that the action opens.
  useEffect(() => {
    chosen.current?.();
    chosen.current = null;
  }, [open]);

  const offered = actions.filter((action) => action !== false);
  if (offered.length === 0 && !header) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {header?.(() => setOpen(false))}
          <View>
            {offered.map(({ icon, label: name, destructive, onPress, ...action }) => (
              <Tappable
                key={name}
                {...action}
                style={styles.action}
                onPress={() => {
                  chosen.current = onPress;
                  setOpen(false);
                }}
              >
                <Icon name={icon} color={destructive ? 'overdueText' : 'accent'} />
                <Text
                  variant="label"
                  color={destructive ? 'overdueText' : 'text'}
                  style={layout.fill}
                >
                  {name}
                </Text>
              </Tappable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: size.button,
    borderRadius: radius.field,
  },
});
