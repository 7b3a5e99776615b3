import { createElement } from 'react';

import { Loaded } from '@/components';

import type * as Phone from './later';
import { useLaterCode } from './useLaterCode';

export const later: typeof Phone.later = (name, pick) =>
  function Later(props) {
    return <Loaded query={useLaterCode(name)}>{(code) => createElement(pick(code), props)}</Loaded>;
  };
