/** No text engine runs here, so every character takes Inter's average width, in ems. */
const CHARACTER_WIDTH = 0.54;
const ICON = /^\p{Private_Use}$/u;

/** The lengths of the lines that a paragraph breaks into: between words, or else inside one. */
function wrap(paragraph, longest) {
  const line = new RegExp(`.{1,${longest}}(?= |$)|.{${longest}}`, 'gu');
  return (paragraph.match(line) ?? ['']).map((text) => [...text.trim()].length);
}

/** Yoga's measure function for a `Text` or a `TextInput`. */
export function textMeasurer(
  text,
  { fontSize = 14, lineHeight = 1.2 * fontSize },
  props,
  fontScale,
) {
  const { allowFontScaling = true, maxFontSizeMultiplier, numberOfLines } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const advance = scale * fontSize * (ICON.test(text) ? 1 : CHARACTER_WIDTH);

  // Yoga passes NaN where the width has no limit.
  return (width) => {
    const fitting = Number.isNaN(width) ? text.length : Math.floor(width / advance + 0.01);
    const lines = text.split('\n').flatMap((paragraph) => wrap(paragraph, Math.max(fitting, 1)));
    return {
      width: Math.max(...lines) * advance,
      height: Math.min(lines.length, numberOfLines || Infinity) * lineHeight * scale,
    };
  };
}
