import { TEMPLATE_LIMIT, type NewActivity } from '@office/core/activities';
import { TITLE_LIMIT } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton, Row, Section, Stack, Text } from '@/components';
import { TextField, type CheckedForm } from '@/components/form';
import { useRows } from '../hooks/rows';

export function TemplateFields({ form }: { form: CheckedForm<NewActivity> }): ReactElement {
  const { t } = useTranslation('activities');
  const { fields, append, remove } = useRows(form, 'templates', t('tasks.title'));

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
