import type { ComponentType } from 'react';

import { later } from './later';
import type { LaterRoutes } from './laterScreens';

export function screenNamed(name: keyof LaterRoutes): ComponentType {
  return later('screens', ({ laterScreens }) => laterScreens[name] as ComponentType);
}
