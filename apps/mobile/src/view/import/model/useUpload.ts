import { refusalBeforeUpload } from '@kesedar/core/import';
import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { difference } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { changeSettings, loadDevice } from '~/shared/db';
import { discardPicked } from '~/shared/files';
import { i18n } from '~/shared/i18n';
import { confirmFirst } from '~/shared/ui';
import type { PickedFile } from '../api/pickers';
import { readDocument, refusalOf } from '../api/readDocument';
import { endReview, showReply } from './draft';

async function hasConsent() {
  if ((await loadDevice()).settings.importConsented) return true;
  const agreed = await confirmFirst({
    ...i18n.t('imports:consent', { returnObjects: true }),
    variant: 'filled',
  });
  if (agreed) await changeSettings({ importConsented: true });
  return agreed;
}

export type UploadState = ReturnType<typeof useUpload>;

/** The chosen files and their journey to the server. Once read, they pass to the review. */
export function useUpload() {
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [progress, setProgress] = useState<number>();
  const held = useRef<{ files: PickedFile[]; connection?: AbortController }>({ files });
  useEffect(() => {
    const left = held.current;
    return () => {
      left.connection?.abort();
      left.files.forEach(discardPicked);
    };
  }, []);

  function hold(chosen: PickedFile[]) {
    held.current.files = chosen;
    setFiles(chosen);
  }

  const { mutate, reset, error, variables } = useMutation({
    gcTime: 0,
    onSettled: () => setProgress(undefined),
    mutationFn: async (picked: { files: PickedFile[]; password?: string }) => {
      if (refusalBeforeUpload(picked.files) || !(await hasConsent())) return;
      held.current.connection?.abort();
      const { signal } = (held.current.connection = new AbortController());
      setProgress(0);
      const upload = { ...picked, answers: { sheets: (await loadDevice()).settings.sheetColumns } };
      const reply = await readDocument(upload, { signal, onProgress: setProgress });
      endReview();
      showReply(upload, reply);
      router.navigate('/import/preview');
      hold([]);
    },
  });

  function choose(chosen: PickedFile[]) {
    difference(files, chosen).forEach(discardPicked);
    hold(chosen);
    reset();
  }

  return {
    files,
    /** From 0 to 1 while sending, and 1 while the server reads. */
    progress,
    error: isCancel(error) ? null : error,
    refusal: refusalBeforeUpload(files) ?? refusalOf(error),
    choose,
    send: (password = variables?.password) => mutate({ files, password }),
    chooseAndSend(chosen: PickedFile[]) {
      if (chosen.length === 0) return;
      choose(chosen);
      mutate({ files: chosen });
    },
    cancel: () => held.current.connection?.abort(),
  };
}
