import { fold } from '@office/core/common';

import { entryTextColumns } from '../../features/threads/computedColumns';
import { topicPosts, topics } from '../../features/topics/tables';
import { times, type Bulk } from './bulk';

export async function addTopic(
  { orgId, faker, someone, someTime, insert }: Bulk,
  postCount: number,
): Promise<string> {
  const id = faker.string.uuid();
  const title = faker.company.catchPhrase();
  const createdAt = someTime(-1);
  await insert(topics, [
    {
      id,
      orgId,
      authorId: someone(),
      title,
      searchText: fold(title),
      postCount,
      lastNumber: postCount,
      lastPostAt: createdAt,
      createdAt,
    },
  ]);
  await insert(
    topicPosts,
    times(postCount, (index) => ({
      subjectId: id,
      number: index + 1,
      authorId: someone(),
      createdAt,
      ...entryTextColumns(faker.word.words(25)),
    })),
  );
  return id;
}
