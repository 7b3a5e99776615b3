import type { SearchKind } from '@office/core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, Row } from '@/components';
import { layout, useIsWide } from '@/theme';

import { strings } from '../strings';

const KINDS = Object.keys(strings.kinds) as SearchKind[];

interface KindChipsProps {
  chosen: SearchKind | undefined;
  onChoose: (kind: SearchKind | undefined) => void;
}

export function KindChips({ chosen, onChoose }: KindChipsProps): ReactElement {
  const { t } = useTranslation('search');
  const isWide = useIsWide();
  const chips = (
    <Row wrap={isWide} gap="tiny" style={layout.gutter}>
      {KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`kinds.${kind}`)}
          selected={kind === chosen}
          onPress={() => onChoose(kind === chosen ? undefined : kind)}
        />
      ))}
    </Row>
  );
  return (
    <View style={layout.readable}>
      {isWide ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
