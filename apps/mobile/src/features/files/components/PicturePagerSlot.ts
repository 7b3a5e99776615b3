import type { StoredFile } from '@office/core/files';

import { createSlot } from '@/components';

export interface PicturePagerProps {
  pictures: StoredFile[];
  viewed: StoredFile;
  onView: (id: string | undefined) => void;
}

export const PicturePagerSlot = createSlot<PicturePagerProps>();
