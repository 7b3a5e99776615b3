export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n',
);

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
