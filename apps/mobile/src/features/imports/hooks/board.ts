import type { BoardImportQuery, BoardImportReport } from '@office/core/imports';

import { deviceZone } from '@/i18n/dates';

import { boardImportService } from '../services/board';
import { useImport, type ImportFlow } from './useImport';

export type BoardChoices = Omit<BoardImportQuery, 'preview' | 'fileName' | 'timeZone'>;

export function useBoardImport(): ImportFlow<BoardChoices, BoardImportReport> {
  return useImport<BoardChoices, BoardImportReport>({
    initial: {},
    send({ query, ...request }) {
      const isPasted = typeof request.file.content === 'string';
      const fileName = isPasted ? undefined : request.file.name;
      return boardImportService.run({
        ...request,
        query: { ...query, fileName, timeZone: deviceZone },
      });
    },
    changes: ['board'],
  });
}
