/** One page, all green. */
export const PDF = Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]/Contents 4 0 R>>endobj
4 0 obj<</Length 26>>stream
0 1 0 rg 0 0 200 200 re f
endstream endobj
trailer<</Root 1 0 R>>
`);

export const filesPath = (query) => `/files?${new URLSearchParams(query)}`;

/** `target` is `{kind, id}`, and may hold any other parameter. */
export function attach(person, target, name = 'Contract.pdf', content = PDF) {
  return person.post(filesPath({ ...target, name }), content);
}

/** Gives `{status, bytes}` and the reply's headers. */
export async function download(server, { token }, path, headers = {}) {
  const response = await server.send(path.replace(/^(\/api)?/, '/api'), {
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, bytes, ...Object.fromEntries(response.headers) };
}
