import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { StatementPreview, StatementUpload } from '@/generated/api';
import { useAccount, useRequest, type FailureCode, type PickedFile } from '@/services';

import { MAX_FILE_BYTES, UPLOAD_TIMEOUT_MS } from '../limits';

interface Upload {
  /** The share of the file that has been sent, from 0 to 100. */
  percent: number;
  failure: FailureCode | null;
  preview: StatementPreview | null;
  sendFile: (password?: string) => Promise<void>;
}

function buildFormData(file: PickedFile, password: string | undefined): FormData {
  const form = new FormData();
  if (password) form.append('password', password);
  file.appendTo(form, 'file');
  return form;
}

/** Uploads `file` on mount, unless it exceeds MAX_FILE_BYTES, and aborts on unmount. */
export function useUpload(file: PickedFile): Upload {
  const { api } = useAccount();
  const [percent, setPercent] = useState(0);
  const [preview, setPreview] = useState<StatementPreview | null>(null);
  const abortController = useRef<AbortController>(null);
  const isTooLarge = (file.sizeBytes ?? 0) > MAX_FILE_BYTES;

  const request = useRequest(async (password?: string) => {
    abortController.current = new AbortController();
    setPercent(0);
    const { data } = await api.uploadStatement({
      // The generated type requires a Blob, but React Native streams a file from its URI.
      body: {} as StatementUpload,
      bodySerializer: () => buildFormData(file, password),
      onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
      signal: abortController.current.signal,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    setPreview(data);
  });

  const startUpload = useEffectEvent(() => {
    if (!isTooLarge) void request.send();
  });
  useEffect(() => {
    startUpload();
    return () => abortController.current?.abort();
  }, []);

  return {
    percent,
    preview,
    failure: isTooLarge ? 'too_large' : request.failure,
    sendFile: request.send,
  };
}
