import { QueryCache } from '@tanstack/react-query';

/** Apart from the client, so that the modules that the client is built from can reach it. */
export const queryCache = new QueryCache();
