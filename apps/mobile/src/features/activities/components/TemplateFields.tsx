import { TEMPLATE_LIMIT, type NewActivity } from '@office/core/activities';
import { TITLE_LIMIT } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton, Row, Section, Stack, Text } from '@/components';
import { TextField, useCaption, type CheckedForm } from '@/components/form';

export function TemplateFields({ form }: { form: CheckedForm<NewActivity> }): ReactElement {
  const { t } = useTranslation('activities');
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'templates',
    // Rows keep their own ids as keys, so a colleague's change does not take the focus from one.
    keyName: 'key',
  });
  useCaption(form, 'templates', { label: t('tasks.title') });

  return (
    <Section title={t('tasks.title')}>
      <Text color="muted">{t('templates.hint')}</Text>
      {fields.map(({ id }, index) => {
        const numbered = { number: index + 1 };
        return (
          <Card key={id}>
            <TextField
              form={form}
              name={`templates.${index}.title`}
              label={t('templates.title', numbered)}
              limit={TITLE_LIMIT}
            />
            <Row style={styles.foot}>
              <Stack fill>
                <TextField
                  form={form}
                  name={`templates.${index}.daysBefore`}
                  label={t('templates.daysBefore')}
                  aria-label={t('templates.daysBeforeOf', numbered)}
                  numeric
                />
              </Stack>
              <IconButton
                icon="trash-outline"
                label={t('templates.remove', numbered)}
                onPress={() => remove(index)}
              />
            </Row>
          </Card>
        );
      })}
      <Button
        kind="secondary"
        icon="add"
        label={t('templates.add')}
        disabled={fields.length >= TEMPLATE_LIMIT}
        onPress={() => append({ id: randomUUID(), title: '', daysBefore: 1 })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: 'flex-end' } });
