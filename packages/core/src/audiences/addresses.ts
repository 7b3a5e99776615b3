import { AUDIENCE_PARTS, buildAudience, type AudiencePart, type LimitedAudience } from './audience';

/** Clients choose some ids, so an address says what kind of thing its id names. */
export const ADDRESS_PREFIXES: Record<AudiencePart, string> = {
  departmentIds: 'd:',
  roleIds: 'r:',
  memberIds: 'm:',
};

/** An audience as one list. That is how it is stored, and how live events find their readers. */
export function addressesOf(audience: Partial<LimitedAudience>): string[] {
  return AUDIENCE_PARTS.flatMap(
    (part) => audience[part]?.map((id) => ADDRESS_PREFIXES[part] + id) ?? [],
  );
}

export function audienceAt(addresses: string[]): LimitedAudience {
  return buildAudience((part) => {
    const prefix = ADDRESS_PREFIXES[part];
    return addresses
      .filter((address) => address.startsWith(prefix))
      .map((address) => address.slice(prefix.length));
  });
}
