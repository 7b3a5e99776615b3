import { createElement, type ComponentType } from 'react';

import { Loaded } from '@/components';

import type { LaterRoutes } from './laterScreens';
import { useLaterCode } from './useLaterCode';

export function screenNamed(name: keyof LaterRoutes): ComponentType {
  return function LaterScreen(props) {
    return (
      <Loaded query={useLaterCode('screens')}>
        {({ laterScreens }) => createElement(laterScreens[name] as ComponentType, props)}
      </Loaded>
    );
  };
}
