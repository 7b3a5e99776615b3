import {
  BoardKind,
  DUE_GROUPS,
  headingsOf,
  type BoardDetail,
  type Grouping,
} from '@office/core/boards';
import { toggled } from '@office/core/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Choice, Dialog, Row, Section, type Option } from '@/components';
import { useMembership } from '@/features/organization';

import type { BoardFilter } from '../hooks/boards';
import type { CardChoices } from '../hooks/views';
import { groupName } from '../wording';

export const EVERY_BOARD: BoardFilter = { archived: false };
const EVERY_CARD: CardChoices = { ownerKeys: [], labelKeys: [], dueGroups: [] };

interface FilterProps<Filter> {
  filter: Filter;
  onChange: (filter: Filter) => void;
  onClose: () => void;
}

interface FrameProps {
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

function Frame({ onClear, onClose, children }: FrameProps): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  return (
    <Dialog
      title={t('common:filter')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:done')} onPress={onClose} />
          <Button kind="secondary" label={t('filter.clear')} onPress={onClear} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}

interface ChipsProps<Value> {
  title: string;
  options: Option<Value>[];
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

function Chips<Value extends string>({
  title,
  options,
  chosen,
  onChange,
}: ChipsProps<Value>): ReactElement {
  return (
    <Section title={title}>
      <Row wrap gap="tiny">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => onChange(toggled(chosen, value))}
          />
        ))}
      </Row>
    </Section>
  );
}

export function BoardFilterDialog({
  filter,
  onChange,
  onClose,
}: FilterProps<BoardFilter>): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <Frame onClear={() => onChange(EVERY_BOARD)} onClose={onClose}>
      <Chips
        title={t('board.kind')}
        options={BoardKind.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        chosen={filter.kind ? [filter.kind] : []}
        onChange={(kinds) => onChange({ ...filter, kind: kinds.at(-1) })}
      />
      <Choice
        role="switch"
        label={t('filter.archived')}
        checked={filter.archived}
        onChange={(archived) => onChange({ ...filter, archived })}
      />
    </Frame>
  );
}

export function CardFilterDialog({
  board,
  filter,
  onChange,
  onClose,
}: FilterProps<CardChoices> & { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const myId = useMembership().member.id;
  const optionsBy = (by: Grouping): Option<string>[] =>
    headingsOf(by, board).map((heading) => ({ value: heading.key, label: groupName(heading) }));

  return (
    <Frame onClear={() => onChange(EVERY_CARD)} onClose={onClose}>
      <Chips
        title={t('task.dueDate')}
        options={DUE_GROUPS.map((value) => ({ value, label: t(`due.${value}`) }))}
        chosen={filter.dueGroups}
        onChange={(dueGroups) => onChange({ ...filter, dueGroups })}
      />
      {board.labels.length > 0 && (
        <Chips
          title={t('labels.title')}
          options={optionsBy('label')}
          chosen={filter.labelKeys}
          onChange={(labelKeys) => onChange({ ...filter, labelKeys })}
        />
      )}
      <Chips
        title={t('task.owner')}
        options={[
          { value: myId, label: t('filter.me') },
          ...optionsBy('owner').filter(({ value }) => value !== myId),
        ]}
        chosen={filter.ownerKeys}
        onChange={(ownerKeys) => onChange({ ...filter, ownerKeys })}
      />
    </Frame>
  );
}
