import type { ColorName } from '@/theme';

export interface BarsProps {
  bars: { label: string; value: number }[];
  color: ColorName;
  /** The value of a bar of full length. */
  most: number;
}
