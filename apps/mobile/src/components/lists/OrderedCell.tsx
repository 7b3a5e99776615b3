import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';

import { placeInReadingOrder } from '@/platform/readingOrder';

import { ListCell } from './ListCell';

interface OrderedCellProps extends ViewProps {
  ref: Ref<View | null>;
  index: number;
}

/** A FlashList reuses its cells in no order. This `CellRendererComponent` is read in the list's. */
export function OrderedCell({ ref, index, ...view }: OrderedCellProps): ReactElement {
  const cell = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cell.current, []);
  useLayoutEffect(() => {
    if (cell.current) placeInReadingOrder(cell.current, index);
  }, [index]);
  return <ListCell {...{ ...view, ref: cell }} />;
}
