import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerSession } from 'smtp-server';

function decodeBody(head: string, body: string) {
  if (/encoding: base64/i.test(head)) return Buffer.from(body, 'base64').toString();
  if (!/encoding: quoted-printable/i.test(head)) return body;
  return decodeURIComponent(
    body.replaceAll('=\r\n', '').replaceAll('%', '=25').replaceAll('=', '%'),
  );
}

export function refuse(responseCode: number, message: string): never {
  throw Object.assign(new Error(message), { responseCode });
}

interface Message {
  to: string;
  head: string;
  text: string;
  /** The name that the sender gave in `EHLO`. */
  greeting: string;
}

type Step<Input> = (input: Input) => Promise<unknown>;

const pass: Step<unknown> = async () => undefined;

interface SmtpOptions {
  login?: { username: string; password: string };
  /** With it, a login is taken only after STARTTLS. */
  tls?: { key: string; cert: string };
  maxClients?: number;
}

/** A real SMTP server on loopback. `admit` and `accept` may `refuse` a recipient and a message. */
export async function startSmtp({ login, tls, maxClients }: SmtpOptions = {}) {
  const smtp = {
    mails: [] as Message[],
    connections: 0,
    mostConnections: 0,
    greet: pass as Step<void>,
    admit: pass as Step<string>,
    accept: pass as Step<Message>,
  };
  // A connection counts until its message is answered, since its closing is heard only later.
  const open = new Set<string>();
  function count(): void {
    smtp.connections = open.size;
    smtp.mostConnections = Math.max(smtp.mostConnections, open.size);
  }

  async function receive(stream: Readable, session: SMTPServerSession) {
    const [head = '', body = ''] = (await text(stream)).split(/\r\n\r\n(.*)/s);
    const message = {
      to: session.envelope.rcptTo.map(({ address }) => address).join(),
      head,
      text: decodeBody(head, body).replaceAll('\r\n', '\n'),
      greeting: session.hostNameAppearsAs,
    };
    await smtp.accept(message).finally(() => open.delete(session.id) && count());
    smtp.mails.push(message);
  }

  const server = new SMTPServer({
    ...tls,
    maxClients,
    authOptional: !login,
    disabledCommands: tls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    onConnect({ id }, done) {
      open.add(id);
      count();
      void smtp.greet().then(() => done());
    },
    onClose: ({ id }) => open.delete(id) && count(),
    onAuth: ({ username, password }, _session, done) =>
      username === login?.username && password === login?.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) => smtp.admit(address).then(() => done(), done),
    onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
  });
  // A sender that hangs up is no fault of the server's.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return Object.assign(smtp, {
    url: `smtp://${login ? `${login.username}:${login.password}@` : ''}127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}
