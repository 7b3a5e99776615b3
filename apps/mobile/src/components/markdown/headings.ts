import { markdown } from '@office/core/markdown';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';

import { ScrollToView } from '@/components/screen';

import type { Handbook } from './types';

interface Headings {
  /** By anchor. */
  views: Map<string, View>;
  scrollTo: (anchor: string) => void;
  /** The anchor in a link to a heading of this very text. */
  anchorIn: (url: string) => string | undefined;
  copyLinkTo?: (anchor: string) => unknown;
}

export const HeadingsContext = createContext<Headings | undefined>(undefined);

/** Keeps track of a text's headings, and scrolls to the one that it is opened at. */
export function useHeadings(handbook: Handbook | undefined, offersLinks: boolean): Headings {
  const scrollToView = use(ScrollToView);
  const [views] = useState(() => new Map<string, View>());
  const openAt = handbook?.openAt;

  function scrollTo(anchor: string): void {
    const view = views.get(anchor.toLowerCase());
    if (view) scrollToView(view);
  }

  function anchorIn(url: string): string | undefined {
    const prefix = ['#', handbook?.linkTo('')].find((each) => each && url.startsWith(each));
    return prefix && markdown.normalizeLinkText(url.slice(prefix.length));
  }

  const open = useEffectEvent(scrollTo);
  useEffect(() => {
    if (openAt) open(openAt);
  }, [openAt]);

  const copyLinkTo = (anchor: string): unknown => handbook?.onCopyLink(handbook.linkTo(anchor));
  return { views, scrollTo, anchorIn, copyLinkTo: offersLinks ? copyLinkTo : undefined };
}
