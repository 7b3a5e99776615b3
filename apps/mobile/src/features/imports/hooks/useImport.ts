import { MEGABYTE } from '@office/core/files';
import { IMPORT_LIMIT_MB, type ImportReport } from '@office/core/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnanswered } from '@/api/failure';
import type { FileToSend, UploadRequest } from '@/api/upload';
import type { ChangePattern } from '@/api/watches';
import { hideFailure, showFailure } from '@/components';

export interface ChosenFile extends FileToSend {
  name: string;
}

interface ImportOptions<Options, Report> {
  /** What a new file is previewed with. */
  initial: Options;
  /** `previewed` is what the person confirmed, and is missing while this is a preview. */
  send: (
    request: UploadRequest & { file: ChosenFile; query: Options & { preview: boolean } },
    previewed?: Report,
  ) => Promise<Report>;
  changes: ChangePattern[];
}

export interface ImportFlow<Options, Report> {
  file: ChosenFile | undefined;
  options: Options;
  /** The latest preview, and at the end what was done. */
  report: Report | undefined;
  step: 'choosing' | 'reading' | 'previewing' | 'storing' | 'done';
  /** Of the file that is on its way. */
  sentPercent: number;
  /** Why the file could not be previewed. */
  failure: string | undefined;
  /** Without a file, it starts over. */
  choose: (file?: ChosenFile) => void;
  /** Previews again. */
  change: (options: Partial<Options>) => void;
  confirm: () => void;
}

/** The steps of every import: choose a file, preview it, adjust, confirm. */
export function useImport<Options extends object, Report extends ImportReport>({
  initial,
  send,
  changes,
}: ImportOptions<Options, Report>): ImportFlow<Options, Report> {
  interface Attempt {
    file: ChosenFile;
    options: Options;
  }

  const { t } = useTranslation('imports');
  const [sentPercent, setSentPercent] = useState(0);
  const [previewed, setPreviewed] = useState<Report>();

  function upload({ file, options }: Attempt, confirmed?: Report): Promise<Report> {
    setSentPercent(0);
    const query = { ...options, preview: !confirmed };
    return send({ file, query, onProgress: setSentPercent }, confirmed);
  }

  const preview = useMutation({ mutationFn: (attempt: Attempt) => upload(attempt) });
  const store = useMutation({
    async mutationFn(attempt: Attempt) {
      const confirmed = preview.data;
      const report = await upload(attempt, confirmed);
      if (report.added > 0 || !confirmed) return report;
      // An earlier try has added it all, and its reply was lost.
      const { added, unchanged, problems } = confirmed;
      return { ...report, added, unchanged, problems };
    },
    meta: { changes },
  });
  const attempt = preview.variables;

  // The screen shows a preview's failure, since its cure takes longer to read than a toast lasts.
  const show = (next: Attempt): void =>
    preview.mutate(next, { onSuccess: setPreviewed, onError: hideFailure });

  function choose(file?: ChosenFile): void {
    if (file && file.size > IMPORT_LIMIT_MB * MEGABYTE) {
      return showFailure(t('tooLarge', { limit: IMPORT_LIMIT_MB }));
    }
    setPreviewed(undefined);
    store.reset();
    if (file) show({ file, options: initial });
    else preview.reset();
  }

  function confirm(): void {
    if (!attempt || !preview.isSuccess) return;
    // After a lost reply, confirming again is safe. After a refusal, the preview is out of date.
    store.mutate(attempt, { onError: (error) => !isUnanswered(error) && show(attempt) });
  }

  function stepOf(): ImportFlow<Options, Report>['step'] {
    if (store.isSuccess) return 'done';
    if (store.isPending) return 'storing';
    if (preview.isPending) return 'reading';
    return previewed ? 'previewing' : 'choosing';
  }

  return {
    file: attempt?.file,
    options: attempt?.options ?? initial,
    report: store.data ?? previewed,
    step: stepOf(),
    sentPercent,
    failure: preview.error?.message,
    choose,
    change: (options) =>
      attempt && show({ ...attempt, options: { ...attempt.options, ...options } }),
    confirm,
  };
}
