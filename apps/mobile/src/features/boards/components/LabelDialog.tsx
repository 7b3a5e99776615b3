import {
  LABEL_NAME_LIMIT,
  LabelColor,
  NewLabel,
  spareColor,
  type BoardOutline,
  type Label,
} from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Tappable } from '@/components';
import {
  Field,
  FormDialog,
  TextField,
  useBoundField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { labelColors, radius, size } from '@/theme';

import { fetchBoard } from '../hooks/boards';
import { useCreateLabel, useEditLabel } from '../hooks/labels';

type LabelValues = Pick<Label, 'name' | 'color'>;

const valuesOf = ({ name, color }: Label): LabelValues => ({ name, color });

function ColorField({ form }: { form: CheckedForm<LabelValues> }): ReactElement {
  const { t } = useTranslation('boards');
  const label = t('labels.color');
  const nameOf = (color: LabelColor): string => t(`labels.colors.${color}`);
  const { field } = useBoundField({ form, name: 'color', label }, nameOf);
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {LabelColor.options.map((color) => (
          <Tappable
            key={color}
            role="radio"
            aria-label={nameOf(color)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, { backgroundColor: labelColors[color] }]}
          >
            {color === field.value && <Icon name="checkmark" color="onAccent" size={26} />}
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

interface LabelDialogProps {
  board: BoardOutline;
  stored?: Label;
  onSaved?: (label: Label) => void;
  onClose: () => void;
}

export function LabelDialog({ board, stored, onSaved, onClose }: LabelDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const form = useEditor<LabelValues, Label>({
    schema: NewLabel,
    initial: stored ? valuesOf(stored) : { name: '', color: spareColor(board.labels) },
    stored,
    valuesOf,
    create: useCreateLabel(board.id).mutateAsync,
    find: async (id) => (await fetchBoard(board.id)).labels.find((label) => label.id === id),
    edit: useEditLabel(board.id).mutateAsync,
    onDone(label) {
      onClose();
      onSaved?.(label);
    },
  });
  return (
    <FormDialog form={form} title={t(stored ? 'labels.edit' : 'labels.new')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} limit={LABEL_NAME_LIMIT} autoFocus />
      <ColorField form={form} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
