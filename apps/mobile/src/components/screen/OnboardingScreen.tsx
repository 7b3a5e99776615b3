import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Mark, Stack, Text } from '@/components';
import { colors, size, space } from '@/theme';

interface OnboardingScreenProps {
  title: string;
  lead: string;
  children: ReactNode;
}

/** A step on the way in, before there is a workspace to show. */
export function OnboardingScreen({ title, lead, children }: OnboardingScreenProps): ReactElement {
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Stack style={styles.column}>
        <Stack style={styles.heading}>
          <Mark size={72} />
          <Text variant="screenTitle" role="heading" aria-level={1} centered>
            {title}
          </Text>
          <Text variant="label" color="body" centered>
            {lead}
          </Text>
        </Stack>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.bar },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: size.dialog,
    padding: space.large,
    paddingBottom: 2 * space.large,
  },
  heading: { alignItems: 'center', paddingBottom: space.medium },
});
