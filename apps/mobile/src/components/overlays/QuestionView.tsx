import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { useQuestion } from './questions';

export function QuestionView(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;

  const dismiss = (): void => question.settle(undefined);
  return (
    <Dialog title={question.title} onClose={dismiss}>
      {question.message ? (
        <Text variant="label" color="body">
          {question.message}
        </Text>
      ) : null}
      <Stack gap="small">
        {question.answers.map(({ label, value }) => (
          <Button
            key={label}
            kind={question.destructive ? 'destructive' : 'main'}
            label={label}
            onPress={() => question.settle(value)}
          />
        ))}
        <Button kind="secondary" label={question.cancelLabel ?? t('cancel')} onPress={dismiss} />
      </Stack>
    </Dialog>
  );
}
