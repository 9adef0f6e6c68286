import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsOffline, useServices, type PickedFile } from '@/services';

interface FileSelection {
  file: PickedFile | null;
  /** Increases with each picked file, also when the same file is picked again. */
  pickCount: number;
}

/** Opens the file picker on mount, and releases a file when it is replaced or on unmount. */
export function useFileSelection(): FileSelection & { pickFile: () => void } {
  const { t } = useTranslation('statements');
  const { files } = useServices().device;
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [selection, setSelection] = useState<FileSelection>({ file: null, pickCount: 0 });

  function pickFile(): void {
    files.pickFile().then(
      (file) => file && setSelection(({ pickCount }) => ({ file, pickCount: pickCount + 1 })),
      () => showToast({ message: t('choose.failed'), isError: true }),
    );
  }

  const pickInitialFile = useEffectEvent(() => {
    if (!isOffline) pickFile();
  });
  useEffect(() => pickInitialFile(), []);
  useEffect(() => () => selection.file?.release(), [selection]);

  return { ...selection, pickFile };
}
