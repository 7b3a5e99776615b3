import type { ImportReport } from '@office/core/imports';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Fact, Icon, ProgressBar, Text, Waiting } from '@/components';
import { Footer, Scroll } from '@/components/screen';

import type { ImportFlow } from '../hooks/useImport';
import { FileChoice, PastedRows } from './FileChoice';
import { Problems } from './Problems';

interface ImportStepsProps<Options, Report> {
  flow: ImportFlow<Options, Report>;
  /** Which strings it uses. */
  kind: 'people' | 'calendar' | 'board';
  /** Offers a box for pasted rows, with this under it. */
  pasteHint?: string;
  /** Earlier imports, which show until a file is previewed. */
  history?: ReactNode;
  /** What nobody may confirm without seeing. It stands above the problems. */
  renderWarnings?: (report: Report) => ReactNode;
  /** The rest of the preview, with the controls that call `flow.change`. */
  renderPreview?: (report: Report) => ReactNode;
  /** The buttons that lead on once it is done. */
  renderDone: (report: Report) => ReactNode;
}

function Progress({ sentPercent, label }: { sentPercent: number; label: string }): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <>
      <Text role="status" color="muted">
        {sentPercent < 100 ? t('sending') : label}
      </Text>
      {sentPercent < 100 && <ProgressBar percent={sentPercent} label={t('sending')} />}
    </>
  );
}

/** The content of an import's screen, from choosing a file to what came of it. */
export function ImportSteps<Options, Report extends ImportReport>({
  flow,
  kind,
  pasteHint,
  history,
  renderWarnings,
  renderPreview,
  renderDone,
}: ImportStepsProps<Options, Report>): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const [pasted, setPasted] = useState('');
  const { file, report, step, failure, sentPercent, choose } = flow;
  const isBusy = step === 'reading' || step === 'storing';
  const isDone = step === 'done';
  const progress = isBusy && <Progress sentPercent={sentPercent} label={t(step)} />;
  const refusal = failure ? (
    <Banner tone="overdue" icon="alert-circle-outline" message={failure} />
  ) : null;

  if (!report) {
    return (
      <Scroll>
        <Text variant="label" color="body">
          {t(`${kind}.lead`)}
        </Text>
        {refusal}
        <Waiting value={isBusy}>
          <FileChoice onChoose={choose} />
          {progress}
          {pasteHint ? (
            <PastedRows hint={pasteHint} text={pasted} onChangeText={setPasted} onChoose={choose} />
          ) : null}
          {history}
        </Waiting>
      </Scroll>
    );
  }

  const { added, unchanged, problems } = report;
  return (
    <>
      <Scroll key={String(isDone)}>
        <Waiting value={isBusy}>
          <Card>
            {isDone && <Icon name="checkmark-circle" color="done" size={40} />}
            <Text variant="cardTitle" color="accentText" role="heading" aria-level={2}>
              {added > 0
                ? t(`${kind}.${isDone ? 'added' : 'toAdd'}`, { count: added })
                : t('nothingNew')}
            </Text>
            {unchanged > 0 && <Text>{t(`${kind}.unchanged`, { count: unchanged })}</Text>}
            <Fact icon="document-outline" text={file?.name ?? ''} />
            <Button
              compact
              kind="quiet"
              label={t(isDone ? 'another' : 'startOver')}
              onPress={() => choose()}
            />
          </Card>
          {renderWarnings?.(report)}
          <Problems problems={problems} />
          {!isDone && renderPreview?.(report)}
        </Waiting>
      </Scroll>
      <Footer>
        {refusal}
        {progress}
        {isDone ? (
          renderDone(report)
        ) : (
          <Button
            writes
            label={failure ? t('common:retry') : t(`${kind}.confirm`, { count: added })}
            disabled={!failure && added === 0}
            busy={isBusy}
            onPress={failure ? () => flow.change({}) : flow.confirm}
          />
        )}
      </Footer>
    </>
  );
}
