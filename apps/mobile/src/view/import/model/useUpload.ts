import { DOCUMENT_REFUSALS, type DocumentRefusal } from '@kesedar/core/document';
import { refusalBeforeUpload } from '@kesedar/core/import';
import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { difference } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { errorCodeOf } from '~/shared/api';
import { changeSettings, loadDevice } from '~/shared/db';
import { discardPicked } from '~/shared/files';
import { i18n } from '~/shared/i18n';
import { confirmFirst } from '~/shared/ui';
import type { PickedFile } from '../api/pickers';
import { readDocument } from '../api/readDocument';
import { startDraft } from './draft';

async function hasConsent() {
  if ((await loadDevice()).settings.importConsented) return true;
  const agreed = await confirmFirst({
    ...i18n.t('imports:consent', { returnObjects: true }),
    variant: 'filled',
  });
  if (agreed) await changeSettings({ importConsented: true });
  return agreed;
}

const isRefusal = (code = ''): code is DocumentRefusal => code in DOCUMENT_REFUSALS;

export type UploadState = ReturnType<typeof useUpload>;

/** The chosen files and their journey to the server. They stay chosen until they have been read. */
export function useUpload() {
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [progress, setProgress] = useState<number>();
  const connection = useRef<AbortController>(undefined);
  useEffect(() => () => connection.current?.abort(), []);

  const { mutate, reset, error } = useMutation({
    gcTime: 0,
    onSettled: () => setProgress(undefined),
    mutationFn: async (upload: { files: PickedFile[]; password?: string }) => {
      if (refusalBeforeUpload(upload.files) || !(await hasConsent())) return;
      connection.current?.abort();
      const { signal } = (connection.current = new AbortController());
      setProgress(0);
      startDraft(await readDocument({ ...upload, signal, onProgress: setProgress }));
      router.navigate('/import/preview');
      setFiles([]);
      upload.files.forEach(discardPicked);
    },
  });

  function choose(chosen: PickedFile[]) {
    difference(files, chosen).forEach(discardPicked);
    setFiles(chosen);
    reset();
  }

  const code = errorCodeOf(error);
  return {
    files,
    /** From 0 to 1 while sending, and 1 while the server reads. */
    progress,
    error: isCancel(error) ? null : error,
    refusal: refusalBeforeUpload(files) ?? (isRefusal(code) ? code : undefined),
    choose,
    send: (password?: string) => mutate({ files, password }),
    chooseAndSend(chosen: PickedFile[]) {
      if (chosen.length === 0) return;
      choose(chosen);
      mutate({ files: chosen });
    },
    cancel: () => connection.current?.abort(),
  };
}
