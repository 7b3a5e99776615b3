import { subjectAt } from '@office/core/links';
import type { SubjectRef } from '@office/core/subjects';
import { StackActions, useLinkProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span } from 'react-native';

import { useSession } from '@/api/session';
import { linkStyles, OutsideLink, type TextLinkProps } from '@/components';
import { subjects } from '@/navigation/subjects';
import { colors } from '@/theme';

import { useLink } from '../hooks/links';
import { describeKind } from '../wording';

function SubjectLink({ url, bare, children, kind, id }: TextLinkProps & SubjectRef): ReactElement {
  const { t } = useTranslation('links');
  const link = useLink({ kind, id });
  const params = { ...Object.fromEntries(new URL(url).searchParams), id };
  const opening = useLinkProps({
    href: url,
    action: StackActions.push(subjects[kind].route, params),
  });

  if (link === 'deleted') {
    return (
      <Span style={styles.aside}>
        {bare ? describeKind(kind) : children} ({t('deleted')})
      </Span>
    );
  }
  const isNamed = link !== null && bare;
  return (
    <>
      <Span {...opening} style={linkStyles.link}>
        {isNamed ? link.title : children}
      </Span>
      {isNamed && (
        <Span style={link.status?.done ? styles.done : styles.aside}>
          {` (${describeKind(kind, link.status)})`}
        </Span>
      )}
    </>
  );
}

/** A link to one of the company's things goes by that thing's present name, and opens in the app. */
export function NamedLink(link: TextLinkProps): ReactElement {
  const server = useSession((session) => session.server);
  const subject = server && subjectAt(link.url, server);
  return subject ? <SubjectLink {...link} {...subject} /> : <OutsideLink {...link} />;
}

const styles = StyleSheet.create({
  aside: { color: colors.muted },
  done: { color: colors.doneText },
});
