import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

function decodeBody(head, body) {
  if (/encoding: base64/i.test(head)) return Buffer.from(body, 'base64').toString();
  if (!/encoding: quoted-printable/i.test(head)) return body;
  return decodeURIComponent(
    body.replaceAll('=\r\n', '').replaceAll('%', '=25').replaceAll('=', '%'),
  );
}

/** A real SMTP server on loopback. `admit` is asked about each recipient, and throws to refuse. */
export async function startSmtp() {
  const admit: (address: string) => Promise<void> = async () => undefined;
  const smtp = { mails: [], admit };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => smtp.admit(address).then(() => done(), done),
    async onData(stream, { envelope }, done) {
      const [head, body] = (await text(stream)).split(/\r\n\r\n(.*)/s);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      smtp.mails.push({ to, head, text: decodeBody(head, body).replaceAll('\r\n', '\n') });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
