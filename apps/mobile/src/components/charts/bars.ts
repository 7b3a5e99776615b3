import type { ColorName } from '@/theme';

export interface BarsProps {
  /** `figure` is the value as it is written, where the bare number won't do. */
  bars: { label: string; value: number; figure?: string }[];
  color: ColorName;
  /** The value of a bar of full length. */
  most: number;
}
