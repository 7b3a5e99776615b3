import { size } from '@/theme';

import { isScroller, textOf } from './boxes';

const ROUNDING = 1;
const AXES = [
  { horizontal: true, start: 'x', length: 'width' },
  { horizontal: false, start: 'y', length: 'height' },
];

const closest = (box, test) => box && (test(box) ? box : closest(box.parent, test));
const isHidden = ({ props }) => props['aria-hidden'] || props.activityState === 0;
const isControl = ({ type, props }) =>
  props.onClick || type === 'TextInput' || type === 'RCTSwitch';
const scrollsAlong = (box, { horizontal }) =>
  box && isScroller(box) && Boolean(box.props.horizontal) === horizontal;

const nameOf = ({ props, element }) =>
  `“${(props['aria-label'] ?? props.accessibilityLabel ?? textOf(element)).slice(0, 40)}”`;
const spanOf = (box, { start, length }) => [box[start], box[start] + box[length]];

/** Given the view that holds a scrolling area's content. */
function scrollingFault(content, axis, device) {
  const length = content.parent[axis.length];
  const area = `The scrolling area of ${nameOf(content.parent)}`;
  const measure = `its ${axis.length} is ${Math.round(length)}`;
  if (length > device[axis.length] + ROUNDING) {
    return `${area} is larger than the window: ${measure}`;
  }
  const least = Math.min(size.touch, content[axis.length]) - ROUNDING;
  return length < least && `${area} is collapsed: ${measure}`;
}

/** A control lies where it can be scrolled to, or else clear of the bars and the keyboard. */
function controlFault(control, axis, { width, height, insets, keyboard }) {
  const bottom = height - Math.max(insets.bottom, keyboard);
  const clear = { x: 0, width, y: insets.top, height: bottom - insets.top };
  const room = closest(control, ({ parent }) => scrollsAlong(parent, axis)) ?? clear;
  const [[from, to], [first, last]] = [control, room].map((box) =>
    spanOf(box, axis).map(Math.round),
  );
  return (
    (from < first - ROUNDING || to > last + ROUNDING) &&
    `${nameOf(control)} is out of reach: ${axis.start} is ${from} to ${to}, not within ${first} to ${last}`
  );
}

export function faultsOf(boxes, device) {
  return boxes
    .filter((box) => !closest(box, isHidden))
    .flatMap((box) =>
      AXES.flatMap((axis) => [
        scrollsAlong(box.parent, axis) && scrollingFault(box, axis, device),
        isControl(box) && controlFault(box, axis, device),
      ]),
    )
    .filter(Boolean);
}
