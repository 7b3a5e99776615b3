/** The `#…` of a browser's address, and the function that takes it off. A phone app has none. */
export function useAddressFragment(): [fragment: string, clear: () => void] {
  return ['', () => undefined];
}
