import type { UseCommandKey } from './types';

// React Native reports no modifier keys.
export const useCommandKey: UseCommandKey = () => undefined;
