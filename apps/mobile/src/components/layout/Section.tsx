import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, space } from '@/theme';

import { Row, Stack } from '../basics/Stack';
import { Text } from '../basics/Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="small" style={styles.section}>
      <Row>
        <Text variant="overline" role="heading" aria-level={2} style={layout.fill}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.small } });
