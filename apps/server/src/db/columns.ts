import type { Instant } from '@office/core/common';
import { customType } from 'drizzle-orm/pg-core';

/** Read and written as the API's own ISO string, so that rows need no converting. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Text that sorts by code point, whatever the database's own collation. */
export const sortableText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const bytes = customType<{ data: Uint8Array<ArrayBuffer> }>({ dataType: () => 'bytea' });
