import { render } from '@testing-library/react-native';

import { layOut, textOf } from '@/testing/layout/boxes';

import { FormattedText } from './FormattedText';

const PHONE = { width: 360, height: 640, fontScale: 1 };

it.each([
  ['- One', 'left'],
  ['- الأول', 'right'],
  ['1. חופשה', 'right'],
])('puts the marker of “%s” on the %s', async (text, side) => {
  render(<FormattedText text={text} />);

  const marker = (await layOut(PHONE)).find(
    ({ type, element }) => type === 'Text' && /•|1\./.test(textOf(element)),
  );

  expect(marker.x < PHONE.width / 2 ? 'left' : 'right').toBe(side);
});
