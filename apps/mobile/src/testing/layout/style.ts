// Gives a style to Yoga as react-native's `renderer/components/view/propsConversions.h` does.
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const pascalCase = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const LENGTH = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;
const SPACING =
  /^(margin|padding|border)(Left|Top|Right|Bottom|Start|End|Horizontal|Vertical)?(Width)?$/;
const OFFSET = /^(left|top|right|bottom|start|end|inset)$/;
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

export function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const setter = `set${pascalCase(name)}`;
    const [, spacing, edge = 'All'] = SPACING.exec(name) ?? [];

    if (LENGTH.test(name)) node[setter](value);
    else if (name in KEYWORDS) node[setter](KEYWORDS[name][pascalCase(value)]);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (name === 'position') node.setPositionType(PositionType[pascalCase(value)]);
    else if (OFFSET.test(name)) node.setPosition(Edge[pascalCase(name)] ?? Edge.All, value);
    else if (spacing) node[`set${pascalCase(spacing)}`](Edge[edge], value);
  }
}
