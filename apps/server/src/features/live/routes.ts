import { dequal } from 'dequal/lite';

import { CATCH_UP_HEADER, liveApi } from '@office/core/live';

import type { Identify } from '../../http/context';
import { conflict, tooMany } from '../../http/refusal';
import { route, type Route } from '../../http/route';
import { streamAddresses } from './addresses';
import type { Hub } from './hub';
import { openStream } from './stream';

const STREAMS_PER_ACCOUNT = 20;
const STREAM_HEADERS = {
  'content-type': liveApi.stream.replyType,
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

export function liveRoutes(hub: Hub, identify: Identify): Route[] {
  return [
    route(liveApi.stream, async (context) => {
      const { caller, sessionId } = context;
      if (hub.countOf(caller.memberId) >= STREAMS_PER_ACCOUNT) {
        throw tooMany(`An account may hold ${STREAMS_PER_ACCOUNT} live streams. Close a window.`);
      }
      const stream = openStream(hub, streamAddresses(caller, sessionId));
      try {
        // A change of access closes a member's streams, but may have come just too early for this one.
        const latest = await identify(context, sessionId);
        if (!dequal(latest?.caller, caller)) {
          throw conflict('access_changed', 'Your access has just changed. Connect again.');
        }
      } catch (error) {
        await stream.cancel();
        throw error;
      }
      const wait = String(hub.catchUpWait(caller.orgId));
      return new Response(stream, { headers: { ...STREAM_HEADERS, [CATCH_UP_HEADER]: wait } });
    }),
  ];
}
