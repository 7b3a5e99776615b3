import { impactAsync } from 'expo-haptics';

import type { Grip } from './grip.types';

/** A phone's own gesture system already keeps a drag from scrolling and from pressing. */
export function useGrip(): Grip {
  return { take: () => void impactAsync(), letGo: () => undefined };
}
