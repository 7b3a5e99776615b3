import type { UsePastedFormatting } from './types';

// React Native's text box is given only the plain text of what is pasted.
export const usePastedFormatting: UsePastedFormatting = () => undefined;
