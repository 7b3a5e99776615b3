/** Calls the API as one person. `send` is `fetch` for paths under the server's origin. */
export function clientFor(send, token?) {
  /** A body of bytes is sent as a file. */
  async function request(method, path, body?) {
    const isFile = ArrayBuffer.isView(body);
    const response = await send(`/api${path}`, {
      method,
      headers: {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  const succeeding = (method) => async (path, body?) => {
    const reply = await request(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  };

  return {
    token,
    /** Gives `{status, body}`, whatever the status. */
    request,
    /** Gives `{status, code, message, fields}`, to match a refusal against. */
    async refusal(method, path, body?) {
      const reply = await request(method, path, body);
      return { status: reply.status, ...reply.body?.error };
    },
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
