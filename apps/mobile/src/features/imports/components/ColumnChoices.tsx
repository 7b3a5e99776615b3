import { NO_FIELD, type ColumnChoice, type SheetColumn } from '@office/core/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, Section, type Option } from '@/components';
import { inOneLine } from '@/i18n/lines';

const SAMPLE_LENGTH = 60;

interface ColumnChoicesProps<Field extends string> {
  columns: SheetColumn<Field>[];
  fields: Option<Field>[];
  onChange: (choice: ColumnChoice<Field>) => void;
}

/** What each column of a spreadsheet is read as, to be corrected with a tap. */
export function ColumnChoices<Field extends string>({
  columns,
  fields,
  onChange,
}: ColumnChoicesProps<Field>): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'columns' });
  const [open, setOpen] = useState<number>();
  const options: Option<SheetColumn<Field>['field']>[] = [
    ...fields,
    { value: NO_FIELD, label: t('none') },
  ];
  const nameOf = (index: number): string =>
    columns[index]?.heading || t('unnamed', { number: index + 1 });

  /** A field comes from one column, so the one that had it gives it up. */
  function choose(chosen: SheetColumn<Field>['field']): void {
    const others = columns.map(({ field }) => (field === chosen ? NO_FIELD : field));
    onChange(others.map((field, index) => (index === open ? chosen : field)));
  }

  return (
    <Section title={t('title')}>
      {columns.map(({ sample, field }, index) =>
        sample ? (
          <ListRow
            key={index}
            lead={field === NO_FIELD ? 'remove-circle-outline' : 'checkmark-circle-outline'}
            title={options.find(({ value }) => value === field)?.label ?? ''}
            detail={inOneLine(nameOf(index), sample.slice(0, SAMPLE_LENGTH))}
            onPress={() => setOpen(index)}
          />
        ) : null,
      )}
      {open !== undefined && (
        <OptionSheet
          writes
          title={t('question', { name: nameOf(open) })}
          options={options}
          value={columns[open]?.field}
          onChoose={choose}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
