import type { SearchResult } from '@office/core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, MarkedText, Row, Text } from '@/components';
import { describeKind, withShortLinks } from '@/features/links';
import { translateTitle } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { subjects } from '@/navigation/subjects';
import { layout } from '@/theme';

interface ResultCardProps {
  result: SearchResult;
  query: string;
  onPress: () => void;
}

export function ResultCard({ result, query, onPress }: ResultCardProps): ReactElement {
  const { t } = useTranslation('search');
  const { kind, title, passage, part, place, date, status } = result;
  return (
    <Card onPress={onPress}>
      <MarkedText query={query} variant="strong" color="accentText">
        {translateTitle(title)}
      </MarkedText>
      {passage ? (
        <MarkedText query={query} numberOfLines={2}>
          {withShortLinks(passage)}
        </MarkedText>
      ) : null}
      <Row gap="tiny">
        <Icon name={kind === 'department' ? 'people-outline' : subjects[kind].icon} size={15} />
        <Text variant="meta" numberOfLines={2} style={layout.fill}>
          {inOneLine(
            describeKind(kind, status),
            part && t(`parts.${part}`),
            date && formatDay(date),
            place,
          )}
        </Text>
      </Row>
    </Card>
  );
}
