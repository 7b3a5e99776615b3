import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { StackScreen } from '@/components/screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BoardDestination, BoardPreview } from '../components/BoardPreview';
import { ImportSteps } from '../components/ImportSteps';
import { useBoardImport } from '../hooks/board';

export function ImportBoardScreen(): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'board' });
  const navigation = useAppNavigation();
  const flow = useBoardImport();
  const choices = { choices: flow.options, onChange: flow.change };
  return (
    <StackScreen title={t('title')}>
      <ImportSteps
        flow={flow}
        kind="board"
        pasteHint={t('pasteHint')}
        renderWarnings={(report) =>
          flow.step !== 'done' && <BoardDestination report={report} {...choices} />
        }
        renderPreview={(report) => <BoardPreview report={report} {...choices} />}
        renderDone={({ boardId: id }) =>
          id && <Button label={t('open')} onPress={() => navigation.replace('Board', { id })} />
        }
      />
    </StackScreen>
  );
}
