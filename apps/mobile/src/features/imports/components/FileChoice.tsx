import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, showFailure } from '@/components';
import { Field, TextBox } from '@/components/form';
import { pickDocument } from '@/platform/documentPicker';

import type { ChosenFile } from '../hooks/useImport';

interface FileChoiceProps {
  onChoose: (file: ChosenFile) => void;
}

export function FileChoice({ onChoose }: FileChoiceProps): ReactElement {
  const { t } = useTranslation(['imports', 'files']);

  async function pick(): Promise<void> {
    const document = await pickDocument().catch(() => showFailure(t('files:unreadable')));
    if (document) onChoose(document);
  }

  return <Button writes icon="document-outline" label={t('choose')} onPress={pick} />;
}

interface PastedRowsProps extends FileChoiceProps {
  hint: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function PastedRows({ hint, text, onChangeText, onChoose }: PastedRowsProps): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'paste' });
  return (
    <>
      <Field label={t('label')} hint={hint}>
        <TextBox
          multiline
          label={t('label')}
          value={text}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.rows}
        />
      </Field>
      <Button
        writes
        kind="secondary"
        label={t('action')}
        disabled={text.trim() === ''}
        onPress={() => onChoose({ name: t('name'), size: text.length, content: text })}
      />
    </>
  );
}

const styles = StyleSheet.create({ rows: { height: 160 } });
