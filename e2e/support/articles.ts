export const card = (page, title) =>
  page.getByRole('button', { name: new RegExp(`${title}.*Ada Admin`) });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const publish = (author, fields) =>
  author.post('/articles', { type: 'article', body: 'Welcome.', status: 'published', ...fields });
