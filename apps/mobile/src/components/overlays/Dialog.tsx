import type { ReactElement } from 'react';

import { Overlay, type OverlayProps } from './Overlay';
import { TopLayer } from './TopLayer';

/** Open for as long as it is mounted. */
export function Dialog(props: OverlayProps): ReactElement {
  return <Overlay {...props} place="centre" above={<TopLayer />} />;
}

/** A picker: at the bottom of a phone, and centred on a wide screen. Open while mounted. */
export function Sheet(props: OverlayProps): ReactElement {
  return <Overlay {...props} place="bottom" above={<TopLayer />} />;
}
