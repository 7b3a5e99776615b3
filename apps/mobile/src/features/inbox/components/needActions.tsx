import { TOP_SCORE } from '@office/core/activities';
import type { Need, NeedKind } from '@office/core/inbox';
import { Answer } from '@office/core/schedule';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Row, showSuccess } from '@/components';
import { Stars } from '@/components/form';
import {
  AnswersDialog,
  useActivity,
  useGiveFeedback,
  useWithdrawFeedback,
} from '@/features/activities';
import { ArticleBody, useConfirmArticle, useWithdrawConfirmation } from '@/features/articles';
import { useEditTasks } from '@/features/boards';
import { useParticipate, useTickItem } from '@/features/schedule';
import { i18n } from '@/i18n';

import { useMarkSubjectRead } from '../hooks/notices';

interface NeedActionProps {
  need: Need;
  onOpen: () => void;
}

/** The row may be gone before the reply comes, and `mutate`'s own callbacks would then not run. */
function offerUndo(saving: Promise<unknown>, message: string, undo: () => void): void {
  const action = { label: i18n.t('inbox:needs.undo'), onPress: undo };
  // A failure has its own toast.
  saving.then(
    () => showSuccess(message, action),
    () => undefined,
  );
}

/** The notice that asked for something is no news once that is dealt with. Comments stay unread. */
function useClearNotices(id: string): () => void {
  const { mutate } = useMarkSubjectRead();
  return () => mutate({ id, keepEntries: true });
}

function AnswerInvitation({ need: { id } }: NeedActionProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { mutate, mutateAsync, isPending } = useParticipate();
  const clearNotices = useClearNotices(id);

  function give(answer: Answer): void {
    offerUndo(mutateAsync({ id, answer }), t(`needs.answered.${answer}`), () =>
      mutate({ id, answer: null }),
    );
    clearNotices();
  }
  return (
    <Row wrap>
      {Answer.options.map((answer) => (
        <Chip
          key={answer}
          writes
          disabled={isPending}
          label={t(`needs.answers.${answer}`)}
          onPress={() => give(answer)}
        />
      ))}
    </Row>
  );
}

function DoneChip(action: { disabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <Row>
      <Chip writes icon="checkmark" label={t('needs.done')} {...action} />
    </Row>
  );
}

function FinishTask({ need: { id, parentId } }: NeedActionProps): ReactElement {
  const { mutate, isPending } = useEditTasks(parentId ?? '');
  const clearNotices = useClearNotices(id);

  function finish(): void {
    mutate({ taskIds: [id], done: true });
    clearNotices();
  }

  return <DoneChip disabled={isPending} onPress={finish} />;
}

function FinishPreparation({ need: { id } }: NeedActionProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { mutate, mutateAsync, isPending } = useTickItem();
  const finish = (): void =>
    offerUndo(mutateAsync({ id, done: true }), t('needs.prepared'), () =>
      mutate({ id, done: false }),
    );
  return <DoneChip disabled={isPending} onPress={finish} />;
}

function Questions({ id, onClose }: { id: string; onClose: () => void }): ReactElement | undefined {
  const { data: activity } = useActivity(id);
  return activity && <AnswersDialog activity={activity} step="answer" onClose={onClose} />;
}

function AnswerQuestions({ need: { id } }: NeedActionProps): ReactElement {
  const { t } = useTranslation('inbox');
  const [open, setOpen] = useState(false);
  return (
    <Row>
      <Chip writes label={t('needs.answer')} onPress={() => setOpen(true)} />
      {open && <Questions id={id} onClose={() => setOpen(false)} />}
    </Row>
  );
}

/** Nobody confirms a text that they have not been shown, so a long one is opened first. */
function Confirm({ need: { id, body, revision }, onOpen }: NeedActionProps): ReactElement {
  const { t } = useTranslation('inbox');
  const confirm = useConfirmArticle();
  const withdraw = useWithdrawConfirmation(id);
  if (body === null || revision === null) {
    return (
      <Row>
        <Chip label={t('needs.read')} onPress={onOpen} />
      </Row>
    );
  }
  return (
    <>
      <ArticleBody articleId={id} body={body} />
      <Button
        writes
        kind="secondary"
        label={t('needs.confirm')}
        busy={confirm.isPending}
        onPress={() =>
          offerUndo(confirm.mutateAsync({ id, revision }), t('needs.confirmed'), () =>
            withdraw.mutate(),
          )
        }
      />
    </>
  );
}

function Rate({ need: { id, title } }: NeedActionProps): ReactElement {
  const { t } = useTranslation('inbox');
  const give = useGiveFeedback(id);
  const withdraw = useWithdrawFeedback(id);
  return (
    <Stars
      label={t('needs.score', { title })}
      count={TOP_SCORE}
      value={give.isPending ? give.variables.score : 0}
      onChange={(score) =>
        offerUndo(give.mutateAsync({ score }), t('needs.rated'), () => withdraw.mutate())
      }
    />
  );
}

export const NEED_ACTIONS: Record<NeedKind, ComponentType<NeedActionProps>> = {
  invitation: AnswerInvitation,
  task: FinishTask,
  preparation: FinishPreparation,
  questions: AnswerQuestions,
  confirmation: Confirm,
  feedback: Rate,
};
