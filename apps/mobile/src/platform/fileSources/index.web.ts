import { pickDocuments } from '../documentPicker';
import type { FileSource } from './types';

/** A phone's browser offers the camera and the photos in its own picker. */
export const FILE_SOURCES: FileSource[] = [{ name: 'documents', pick: pickDocuments }];
