import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Section } from '@/components';

const AT_FIRST = 5;
const EACH_TIME = 100;

interface ShortListProps<Item> {
  title: string;
  items: Item[];
  /** Needs a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** The first few of what may be thousands. Nothing when there are none. */
export function ShortList<Item>({
  title,
  items,
  renderItem,
}: ShortListProps<Item>): ReactElement | null {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Section title={t('counted', { title, count: items.length })}>
      <Card>
        {items.slice(0, shown).map(renderItem)}
        {items.length > shown && (
          <Button
            compact
            kind="quiet"
            label={t('showMore', { count: Math.min(items.length - shown, EACH_TIME) })}
            onPress={() => setShown(shown + EACH_TIME)}
          />
        )}
      </Card>
    </Section>
  );
}
