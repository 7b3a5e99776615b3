import type { Article, Revision } from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { ask, Button, Loaded, NothingHere, Segments, showSuccess } from '@/components';
import { Changes } from '@/components/markdown';
import { DetailTitle, Footer, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useWhenInView } from '@/navigation/useWhenInView';
import { ArticleBody } from '../components/ArticleBody';
import { ForEditors } from '../components/ForEditors';
import { RevisionField } from '../components/RevisionField';
import { useArticle, useEditArticle } from '../hooks/articles';
import { useRevisions } from '../hooks/revisions';

const VIEWS = ['changes', 'text'] as const;

function RestoreButton({
  article,
  revision,
}: {
  article: Article;
  revision: Revision;
}): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const whenInView = useWhenInView();
  const editArticle = useEditArticle();
  const { id, version, can } = article;
  const { number, title, body } = revision;

  async function restore(): Promise<void> {
    const askAgain = await ask({
      title: t('restoring.title', { number }),
      message: t('restoring.message'),
      answers: [
        { label: t('restoring.action'), value: false },
        ...(can.seeConfirmations ? [{ label: t('restoring.andAskAgain'), value: true }] : []),
      ],
    });
    const onSuccess = (): void => {
      whenInView(() => navigation.popTo('Article', { id }));
      showSuccess(t('restoring.done', { number }));
    };
    if (askAgain === undefined) return;
    editArticle.mutate({ id, version, title, body, askAgain }, { onSuccess });
  }

  return (
    <Button writes label={t('revisions.restore')} busy={editArticle.isPending} onPress={restore} />
  );
}

/** Always from the older to the newer, whichever was chosen first. */
function Comparison({ one, other }: Record<'one' | 'other', Revision>): ReactElement {
  const [before, after] = one.number < other.number ? [one, other] : [other, one];
  return <Changes before={before} after={after} />;
}

function Revisions({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const revisions = useRevisions(article.id);
  const [chosen, setChosen] = useState<{ shownId?: string; otherId?: string }>({});
  const [chosenView, setView] = useState<(typeof VIEWS)[number]>('changes');
  const all = itemsOf(revisions.data);
  const index = Math.max(
    all.findIndex(({ id }) => id === chosen.shownId),
    0,
  );
  const shown = all[index];
  const other = all.find(({ id }) => id === chosen.otherId) ?? all[index + 1] ?? all[index - 1];

  return (
    <StackScreen title={t('revisions.title')}>
      <Scroll>
        <Loaded query={revisions}>
          {() =>
            shown ? (
              <>
                <RevisionField
                  label={t('revisions.shown')}
                  revisions={revisions}
                  chosen={shown}
                  onChoose={(shownId) => setChosen({ shownId })}
                />
                {other && (
                  <Segments
                    options={VIEWS.map((value) => ({ value, label: t(`revisions.${value}`) }))}
                    value={chosenView}
                    onChange={setView}
                  />
                )}
                {other && chosenView === 'changes' ? (
                  <>
                    <RevisionField
                      label={t('revisions.other')}
                      revisions={revisions}
                      chosen={other}
                      onChoose={(otherId) => setChosen({ shownId: shown.id, otherId })}
                    />
                    <Comparison one={shown} other={other} />
                  </>
                ) : (
                  <>
                    <DetailTitle>{shown.title}</DetailTitle>
                    <ArticleBody articleId={article.id} body={shown.body} />
                  </>
                )}
              </>
            ) : (
              <NothingHere
                icon="time-outline"
                title={t('revisions.none')}
                hint={t('revisions.noneHint')}
              />
            )
          }
        </Loaded>
      </Scroll>
      {shown && (shown.title !== article.title || shown.body !== article.body) && (
        <Footer>
          <RestoreButton article={article} revision={shown} />
        </Footer>
      )}
    </StackScreen>
  );
}

export function RevisionsScreen({ route }: ScreenProps<'Revisions'>): ReactElement {
  return (
    <ForEditors>
      <LoadedScreen query={useArticle(route.params.id)}>
        {(article) => <Revisions article={article} />}
      </LoadedScreen>
    </ForEditors>
  );
}
