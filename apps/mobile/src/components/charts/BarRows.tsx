import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';

import { Row, Stack, Text } from '@/components';
import { colors, layout } from '@/theme';

import type { BarsProps } from './bars';

/** Each bar lies under its label, which wraps as the text of a drawing can't. */
export function BarRows({ bars, color, most }: BarsProps): ReactElement {
  return (
    <Stack>
      {bars.map(({ label, value, figure = value }, index) => (
        <Stack key={index} gap="tiny">
          <Row>
            <Text style={layout.fill}>{label}</Text>
            <Text variant="bodyStrong">{figure}</Text>
          </Row>
          <Bar
            animated={false}
            progress={value / most}
            width={null}
            height={10}
            borderWidth={0}
            color={colors[color]}
            unfilledColor={colors.control}
          />
        </Stack>
      ))}
    </Stack>
  );
}
