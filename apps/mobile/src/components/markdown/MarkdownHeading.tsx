import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { IconButton } from '@/components';
import { revealsActions, rowActions } from '@/platform/hover';
import { layout, space } from '@/theme';

import { HeadingsContext } from './headings';
import { attribute, textOf } from './nodes';

export function MarkdownHeading({
  node,
  children,
}: {
  node: ASTNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { views, copyLinkTo } = use(HeadingsContext) ?? {};
  const anchor = attribute(node, 'id');

  function register(view: View | null): void {
    if (view) views?.set(anchor, view);
    else views?.delete(anchor);
  }

  return (
    <View {...revealsActions} ref={register} collapsable={false} style={styles.row}>
      <View
        accessible
        role="heading"
        // The screen's title is the first level, so `#` counts as the editor's own `##` does.
        aria-level={Math.max(Number(node.type.slice(-1)), 2)}
        style={layout.fill}
      >
        {children}
      </View>
      {copyLinkTo && (
        <View {...rowActions} style={styles.link}>
          <IconButton
            icon="link-outline"
            color="outline"
            label={t('markdown.copyLink', { heading: textOf(node) })}
            onPress={() => copyLinkTo(anchor)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: space.small },
  // The button is taller than a line, and must not push the heading away from its text.
  link: { marginVertical: -space.small },
});
