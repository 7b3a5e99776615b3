import type { BoardImportQuery, BoardImportReport } from '@office/core/imports';

import { deviceZone } from '@/i18n/dates';

import { boardImportService } from '../services/board';
import { useImport, type ImportFlow } from './useImport';

export type BoardChoices = Omit<BoardImportQuery, 'preview' | 'fileName' | 'timeZone'>;

export function useBoardImport(): ImportFlow<BoardChoices, BoardImportReport> {
  return useImport<BoardChoices, BoardImportReport>({
    initial: {},
    send: ({ query, ...request }) =>
      boardImportService.run({
        ...request,
        query: { ...query, fileName: request.file.name, timeZone: deviceZone },
      }),
    changes: ['board'],
  });
}
