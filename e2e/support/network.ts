import { setTimeout } from 'node:timers/promises';

/** The live stream never ends, so it can't be held whole as a reply can. */
const isRequest = ({ pathname }) => pathname.startsWith('/api/') && pathname !== '/api/events';
const ignore = () => undefined;

/** The server acts at once, and every reply takes a second to arrive. */
export function delayReplies(page) {
  async function delay(route) {
    const [response] = await Promise.all([route.fetch(), setTimeout(1000)]);
    await route.fulfill({ response });
  }
  // The page may have given the request up, or closed.
  return page.context().route(isRequest, (route) => delay(route).catch(ignore));
}

/** Resolves once the server has stored the next write to `path`, with its reply still held back. */
export async function holdReply(page, path) {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  let isTaken = false;
  await page.context().route(`**/api${path}`, async (route) => {
    if (isTaken || route.request().method() === 'GET') return route.fallback();
    isTaken = true;
    const response = await route.fetch();
    hold({ deliver: () => route.fulfill({ response }), lose: () => route.abort() });
  });
  return { held };
}

/** The server stores the next write to `path`, and its reply never arrives. */
export async function loseReply(page, path) {
  const { held } = await holdReply(page, path);
  void held.then(({ lose }) => lose());
}

/** A page whose forms learn of a colleague's edit only as they are saved. */
export async function openWithoutLiveUpdates(open, person, path) {
  const page = await open(person, 'about:blank');
  await page.context().route('**/api/events*', ignore);
  await page.goto(path);
  return page;
}
