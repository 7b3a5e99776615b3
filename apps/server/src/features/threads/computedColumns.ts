import { searchForm } from '@office/core/common';
import { mentionsIn, replaceMentions } from '@office/core/threads';

interface EntryTextColumns {
  text: string;
  mentionIds: string[];
  searchText: string;
}

/** An entry's text, and the columns that follow from it. */
export function entryTextColumns(text: string): EntryTextColumns {
  return {
    text,
    mentionIds: [...new Set(mentionsIn(text))],
    searchText: searchForm(replaceMentions(text, () => ' ')),
  };
}
