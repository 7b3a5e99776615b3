import { foundCompany } from '../../../testing/company';

/** A company with two editors and a reader. `write` moves the clock on, so articles have an order. */
export async function foundNewsroom(server) {
  const company = await foundCompany(server);
  const editor = await company.hire('Eda Editor', { role: 'Editor' });
  const reader = await company.hire('Rui Reader');

  function write(fields = {}, author = editor) {
    server.advance(1000);
    const article = { title: 'Handbook', type: 'article', body: 'Welcome.', status: 'published' };
    return author.post('/articles', { ...article, ...fields });
  }

  return { ...company, editor, reader, write };
}

export async function titlesSeenBy(person, query = '') {
  return (await person.get(`/articles?${query}`)).items.map(({ title }) => title);
}

export function downloadPicture(server, person, articleId, pictureId) {
  return server.send(`/api/articles/${articleId}/pictures/${pictureId}`, {
    headers: { authorization: `Bearer ${person.token}` },
  });
}
