import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { Page } from '@/components';
import { BesidePanel, ClosesPanel, OpenInPanel } from '@/navigation/panes';
import { colors, layout, NarrowPane, WIDE_FROM } from '@/theme';

import type { Split } from './split';

interface PaneProps {
  index: number;
  isTop: boolean;
  split: Split | undefined;
  openId: string | undefined;
  children: ReactNode;
}

/** Moves the keyboard into a panel, and gives the function that returns it to where it was. */
function borrowFocus(panel: HTMLElement): () => void {
  const opener = document.activeElement as HTMLElement | null;
  if (!panel.contains(opener)) panel.focus();
  return () => {
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  };
}

/** The frame of one screen of the stack: the whole window, a list, its panel, or hidden. */
export function Pane({ index, isTop, split, openId, children }: PaneProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const windowWidth = useWindowDimensions().width;
  const isList = index === split?.listIndex;
  const isPanel = split !== undefined && index > split.listIndex;
  const shown = isTop || isList;
  const { list, panel } = isList || isPanel ? split : {};
  const [width, otherWidth = 0] = isList ? [list, panel] : [panel, list];

  useEffect(() => (isPanel && view.current ? borrowFocus(view.current) : undefined), [isPanel]);

  return (
    <Page
      ref={view}
      shown={shown}
      tabIndex={isPanel ? -1 : undefined}
      style={[
        width ? { width } : layout.fill,
        // Inline, to outweigh the page's focus ring.
        isPanel && [styles.panel, { outlineWidth: 0 }],
        !(shown && split) && StyleSheet.absoluteFill,
      ]}
    >
      <NarrowPane value={width !== undefined || windowWidth - otherWidth < WIDE_FROM}>
        <BesidePanel value={isList}>
          <OpenInPanel value={isList ? openId : undefined}>
            <ClosesPanel value={index - 1 === split?.listIndex}>{children}</ClosesPanel>
          </OpenInPanel>
        </BesidePanel>
      </NarrowPane>
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: { borderLeftWidth: 1, borderColor: colors.control },
});
