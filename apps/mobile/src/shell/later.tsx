import { createElement, type ComponentType, type FunctionComponent } from 'react';

import * as dragViews from './dragViews';
import * as entrance from './entrance';
import * as screens from './laterScreens';
import type { LaterCode } from './useLaterCode';

const CODE: { [Name in keyof LaterCode]: () => LaterCode[Name] } = {
  entrance: () => entrance,
  screens: () => screens,
  dragViews: () => dragViews,
};

/** A component that the first screen does not need. Its code first runs when it is drawn. */
export function later<Name extends keyof LaterCode, Props extends object>(
  name: Name,
  pick: (code: LaterCode[Name]) => ComponentType<Props>,
): FunctionComponent<Props> {
  return function Later(props) {
    return createElement(pick(CODE[name]()), props);
  };
}
