import { render, screen } from '@testing-library/react-native';

import { LinkedText } from './LinkedText';

it.each([
  ['见https://example.com/a。请查收', 'https://example.com/a'],
  ['資料（https://example.com/資料）を、見て', 'https://example.com/資料'],
  ['See “https://example.com/a?b=1”.', 'https://example.com/a?b=1'],
  ['انظر https://example.com/a، شكرا', 'https://example.com/a'],
])('ends the link in %s before the punctuation', (text, link) => {
  render(<LinkedText>{text}</LinkedText>);

  expect(screen.getByRole('link')).toHaveTextContent(link);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
