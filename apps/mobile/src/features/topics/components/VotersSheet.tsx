import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, PagedList, PersonRow, Row, Sheet } from '@/components';

import { useVoters } from '../hooks/polls';

interface VotersSheetProps {
  topicId: string;
  choices: string[];
  onClose: () => void;
}

export function VotersSheet({ topicId, choices, onClose }: VotersSheetProps): ReactElement {
  const { t } = useTranslation('topics');
  const [shown, setShown] = useState(0);
  return (
    <Sheet tall title={t('poll.voters')} onClose={onClose}>
      <PagedList
        query={useVoters(topicId, shown)}
        gap="tiny"
        header={
          <Row wrap gap="tiny">
            {choices.map((choice, index) => (
              <Chip
                key={choice}
                label={choice}
                selected={index === shown}
                onPress={() => setShown(index)}
              />
            ))}
          </Row>
        }
        renderItem={(member) => (
          <PersonRow person={member} detail={member.departmentName ?? undefined} />
        )}
        empty={{
          icon: 'stats-chart-outline',
          title: t('poll.noVoters'),
          hint: t('poll.noVotersHint'),
        }}
      />
    </Sheet>
  );
}
