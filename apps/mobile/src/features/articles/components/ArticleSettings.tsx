import { ArticleType, type Article } from '@office/core/articles';
import { isSame } from '@office/core/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, SwitchField } from '@/components/form';
import { AudienceField, DepartmentsField } from '@/features/organization';

import type { ArticleEditor } from '../hooks/editor';
import { TagsField } from './TagsField';

interface ArticleSettingsProps extends Pick<ArticleEditor, 'form'> {
  stored?: Article;
}

export function ArticleSettings({ form, stored }: ArticleSettingsProps): ReactElement {
  const { t } = useTranslation('articles');
  const [type, audience] = useWatch({ control: form.control, name: ['type', 'audience'] });
  return (
    <>
      <SelectField
        form={form}
        name="type"
        label={t('fields.type')}
        options={ArticleType.options.map((value) => ({
          value,
          label: t(`types.${value}.one`),
          detail: t(`types.${value}.hint`),
        }))}
      />
      <AudienceField
        form={form}
        name="audience"
        ownerId={stored?.authorId}
        subject={stored?.revision ? { kind: 'article', id: stored.id } : undefined}
      />
      {type === 'announcement' && (
        <>
          <DepartmentsField
            form={form}
            name="departmentIds"
            label={t('fields.departments')}
            placeholder={t(audience ? 'fields.wholeAudience' : 'everyone')}
            hint={t(audience ? 'fields.limitedDepartmentsHint' : 'fields.departmentsHint')}
          />
          <SwitchField
            form={form}
            name="mustRead"
            label={t('fields.mustRead')}
            hint={t('fields.mustReadHint')}
          />
        </>
      )}
      <TagsField form={form} />
      <SwitchField form={form} name="pinned" label={t('fields.pinned')} />
    </>
  );
}

/** Offered beside Save, once the words of an announcement that people confirm have been changed. */
export function AskAgainSwitch({
  form,
  stored,
}: Required<ArticleSettingsProps>): ReactElement | null {
  const { t } = useTranslation('articles');
  const { title, body, type, mustRead, askAgain } = useWatch({ control: form.control });
  const isReworded = !isSame([title, body], [stored.title, stored.body]);
  const staysMustRead = stored.can.seeConfirmations && type === 'announcement' && mustRead;
  if (!staysMustRead || !(isReworded || askAgain)) return null;
  return <SwitchField form={form} name="askAgain" label={t('fields.askAgain')} />;
}
