declare module 'react-test-renderer' {
  export function create(element: React.ReactElement): { unmount: () => void };
}
