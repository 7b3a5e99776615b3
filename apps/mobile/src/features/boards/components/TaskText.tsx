import type { DescriptionFormat, Task } from '@office/core/boards';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, LinkedText, Row } from '@/components';
import { Markdown } from '@/components/markdown';
import { DetailTitle } from '@/components/screen';
import { size } from '@/theme';

import { FieldEditor, type Editing } from './FieldEditor';

interface TaskTextProps {
  task: Task;
  editing: Editing;
}

interface EditableProps extends TaskTextProps {
  name: 'title' | 'description';
  children: ReactNode;
}

function Editable({ task, editing, name, children }: EditableProps): ReactNode {
  const { t } = useTranslation('boards');
  const opening = { writes: true, disabled: !editing.open, onPress: () => editing.open?.(name) };
  if (editing.field === name) {
    return <FieldEditor task={task} name={name} onClose={editing.close} />;
  }
  if (!task.can.edit) return children;
  if (!children) {
    return <Button {...opening} compact kind="quiet" icon="add" label={t('task.addDescription')} />;
  }
  return (
    <Row style={styles.row}>
      <View style={styles.text}>{children}</View>
      <IconButton {...opening} icon="pencil" label={t(`task.edit.${name}`)} />
    </Row>
  );
}

function Description({ text, format }: { text: string; format: DescriptionFormat }): ReactElement {
  return format === 'plain' ? <LinkedText>{text}</LinkedText> : <Markdown text={text} />;
}

export function TaskText(props: TaskTextProps): ReactElement {
  const { title, description, descriptionFormat } = props.task;
  return (
    <>
      <Editable {...props} name="title">
        <DetailTitle>{title}</DetailTitle>
      </Editable>
      <Editable {...props} name="description">
        {description ? <Description text={description} format={descriptionFormat} /> : null}
      </Editable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
