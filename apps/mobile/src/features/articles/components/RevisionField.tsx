import type { CountedRevision } from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/paging';
import { Choice, nameOf, PagedList, Sheet } from '@/components';
import { Field, PickerBox } from '@/components/form';
import { formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

interface RevisionFieldProps {
  label: string;
  revisions: PagedQuery<CountedRevision>;
  chosen: CountedRevision | undefined;
  onChoose: (id: string) => void;
}

export function RevisionField({
  label,
  revisions,
  chosen,
  onChoose,
}: RevisionFieldProps): ReactElement {
  const { t } = useTranslation('articles');
  const [open, setOpen] = useState(false);
  const titleOf = ({ number, createdAt }: CountedRevision): string =>
    t('revisions.name', { number, when: formatDayAndTime(createdAt) });
  const detailOf = ({ editor, confirmationCount: count }: CountedRevision): string =>
    inOneLine(nameOf(editor), count > 0 && t('revisions.confirmed', { count }));

  return (
    <Field label={label} hint={chosen && detailOf(chosen)}>
      <PickerBox label={label} value={chosen && titleOf(chosen)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <PagedList
            query={revisions}
            gap="tiny"
            renderItem={(revision) => (
              <Choice
                role="radio"
                label={titleOf(revision)}
                detail={detailOf(revision)}
                checked={revision.id === chosen?.id}
                onChange={() => {
                  setOpen(false);
                  onChoose(revision.id);
                }}
              />
            )}
            empty={{
              icon: 'time-outline',
              title: t('revisions.none'),
              hint: t('revisions.noneHint'),
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}
