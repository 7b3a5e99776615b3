const { request } = require('node:http');
const { pipeline } = require('node:stream');

const { getDefaultConfig } = require('expo/metro-config');

function passToServer(incoming, outgoing) {
  const { method, url: path, headers } = incoming;
  const server = { host: '127.0.0.1', port: process.env.API_PORT ?? 3000 };
  const onEnd = (error) => error && outgoing.destroy();
  const passed = request({ ...server, method, path, headers }, (reply) => {
    outgoing.writeHead(reply.statusCode, reply.headers);
    pipeline(reply, outgoing, onEnd);
  });
  incoming.pipe(passed.on('error', onEnd));
}

const config = getDefaultConfig(__dirname);

// A module runs when it is first used. Those that can't wait are listed in `src/shell/atStart.ts`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// In development as in production, the app finds the API at the address that it was loaded from.
config.server.enhanceMiddleware = (metro) => (incoming, outgoing, next) =>
  incoming.url.startsWith('/api/')
    ? passToServer(incoming, outgoing)
    : metro(incoming, outgoing, next);

module.exports = config;
