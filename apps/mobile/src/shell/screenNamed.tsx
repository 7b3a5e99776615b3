import type { ComponentType } from 'react';

import { laterScreens, type LaterRoutes } from './laterScreens';

export function screenNamed(name: keyof LaterRoutes): ComponentType {
  return laterScreens[name] as ComponentType;
}
