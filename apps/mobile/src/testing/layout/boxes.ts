import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Direction, Errata, loadYoga } from 'yoga-layout/load';

import { frames } from '../phone/display';
import { applyStyle } from './style';
import { textMeasurer } from './text';

const MOST_PASSES = 12;

const engine = loadYoga().then((Yoga) => {
  // As in react-native's `YogaLayoutableShadowNode.cpp`.
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  return () => Yoga.Node.create(config);
});

export const isScroller = ({ type }) => type === 'RCTScrollView';

export const textOf = (element) =>
  typeof element === 'string' ? element : element.children.map(textOf).join('');

const hostsIn = (element) =>
  element.children.flatMap((child) => {
    if (typeof child === 'string' || child.type === 'RCTRefreshControl') return [];
    return typeof child.type === 'string' ? child : hostsIn(child);
  });

/** What a native view, or the component that Jest replaces, adds to the style that it is given. */
function nativeStyle({ type, props }, parent, { insets }) {
  const along = ({ horizontal }) => ({ flexDirection: horizontal ? 'row' : 'column' });
  // These two follow react-native's `ScrollView.js`.
  if (isScroller({ type })) {
    return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...along(props) };
  }
  if (parent && isScroller(parent)) {
    return [along(parent.props), parent.props.contentContainerStyle];
  }
  if (type === 'RCTSwitch') return { width: 63, height: 28 };
  if (type === 'ActivityIndicator') return { width: 20, height: 20 };
  if (type !== 'RNCSafeAreaView') return null;
  const inset = (edge) => (props.edges[edge] === 'off' ? 0 : insets[edge]);
  return { paddingTop: inset('top'), paddingBottom: inset('bottom') };
}

function measurerOf(element, style, { fontScale }) {
  const { type, props } = element;
  if (type === 'Text') return textMeasurer(textOf(element), style, props, fontScale);
  if (type !== 'TextInput') return null;
  const numberOfLines = props.multiline ? props.numberOfLines : 1;
  const text = props.value || props.placeholder || '';
  return textMeasurer(text, style, { ...props, numberOfLines }, fontScale);
}

/** A box for each native view, parents first. `layout` is within its parent; `x` and `y` on screen. */
function boxesOn(device, createNode) {
  const boxes = [];
  function add(element, parent, into) {
    const { type, props } = element;
    const style = StyleSheet.flatten([nativeStyle(element, parent, device), props.style]);
    if (style.display === 'none') return;
    const box = { element, type, props, parent, node: createNode() };
    boxes.push(box);
    applyStyle(box.node, style);
    into.insertChild(box.node, into.getChildCount());
    const measure = measurerOf(element, style, device);
    if (measure) box.node.setMeasureFunc(measure);
    else for (const child of hostsIn(element)) add(child, box, box.node);
  }

  const root = createNode();
  add(screen.root, null, root);
  root.calculateLayout(device.width, device.height, Direction.LTR);
  for (const box of boxes) {
    const { left, top, width, height } = box.node.getComputedLayout();
    const { x = 0, y = 0 } = box.parent ?? {};
    Object.assign(box, { x: x + left, y: y + top, width, height });
    box.layout = { x: left, y: top, width, height };
  }
  root.freeRecursive();
  return boxes;
}

const reported = new WeakMap();

/** Lays out what is rendered, and calls `onLayout` as a phone would, until nothing moves. */
export async function layOut(device) {
  const createNode = await engine;
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const boxes = boxesOn(device, createNode);
    const moved = [];
    for (const { element, props, layout } of boxes) {
      // A view's ref is the component around it.
      if (element.parent.instance) frames.set(element.parent.instance, layout);
      if (!props.onLayout || reported.get(element) === JSON.stringify(layout)) continue;
      reported.set(element, JSON.stringify(layout));
      moved.push(() => props.onLayout({ nativeEvent: { layout }, persist() {} }));
    }
    if (moved.length === 0) return boxes;
    await act(async () => moved.forEach((report) => report()));
  }
  throw new Error('The layout never settles: an `onLayout` keeps changing what it measures.');
}
