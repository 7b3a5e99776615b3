import type { AxiosRequestConfig } from 'axios';

import { SLOWEST_BYTES_PER_MS } from './http';

/** The server works on a file before it answers. */
const WORK_MS = 120_000;

export interface FileToSend {
  size: number;
  /** A phone's networking reads the file at a `uri` by itself. */
  content: Blob | { uri: string } | string;
}

export interface UploadRequest {
  file: FileToSend;
  /** Called with the percentage that has been sent. */
  onProgress?: (percent: number) => void;
  signal?: AbortSignal;
}

export function uploadConfig({ file, onProgress, signal }: UploadRequest): AxiosRequestConfig {
  return {
    data: file.content,
    signal,
    timeout: WORK_MS + Math.floor(file.size / SLOWEST_BYTES_PER_MS),
    // By default axios would send `{ uri }` as JSON.
    transformRequest(content: FileToSend['content'], headers) {
      headers.setContentType('application/octet-stream');
      return content;
    },
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(Math.floor(progress * 100))),
  };
}
