import { Handover } from '@office/core/offboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, type IconName } from '@/components';
import { layout } from '@/theme';

const ICONS = {
  meetings: 'calendar-outline',
  boards: 'albums-outline',
  activities: 'ticket-outline',
} as const;

export function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row style={styles.line}>
      <Icon name={icon} color="accent" size={20} />
      <Text style={layout.fill}>{text}</Text>
    </Row>
  );
}

export function hasAnything(handover: Handover): boolean {
  return Object.values(handover).some((count) => count > 0);
}

export function HandoverCounts({ handover }: { handover: Handover }): ReactElement[] {
  const { t } = useTranslation('offboarding');
  return Handover.keyof()
    .options.filter((kind) => handover[kind] > 0)
    .map((kind) => (
      <Consequence
        key={kind}
        icon={ICONS[kind]}
        text={t(`handover.${kind}`, { count: handover[kind] })}
      />
    ));
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
