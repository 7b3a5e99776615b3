import { GIGABYTE, MEGABYTE, type StoredFile } from '@office/core/files';

import { nameOf, type IconName } from '@/components';
import { i18n } from '@/i18n';
import { formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

const ICONS: [RegExp, IconName][] = [
  [/\.(pdf|docx?|odt|rtf|txt|md|pages)$/i, 'document-text-outline'],
  [/\.(xlsx?|ods|csv|numbers)$/i, 'grid-outline'],
  [/\.(pptx?|odp|key)$/i, 'easel-outline'],
  [/\.(jpe?g|png|gif|webp|hei[cf]|svg|tiff?)$/i, 'image-outline'],
  [/\.(mp4|mov|webm|mp3|m4a|wav)$/i, 'play-circle-outline'],
  [/\.(zip|7z|rar|gz)$/i, 'archive-outline'],
];

export function iconOf(name: string): IconName {
  return ICONS.find(([ending]) => ending.test(name))?.[1] ?? 'document-outline';
}

export function formatSize(bytes: number): string {
  const inTenths = (unit: number): { amount: number } => ({
    amount: Math.round((bytes * 10) / unit) / 10,
  });
  if (bytes >= GIGABYTE) return i18n.t('files:size.gigabytes', inTenths(GIGABYTE));
  if (bytes >= MEGABYTE) return i18n.t('files:size.megabytes', inTenths(MEGABYTE));
  return i18n.t('files:size.kilobytes', { amount: Math.ceil(bytes / 1024) });
}

export function describeFile({ size, uploader, createdAt }: StoredFile): string {
  return inOneLine(formatSize(size), nameOf(uploader), formatDayAndTime(createdAt));
}
