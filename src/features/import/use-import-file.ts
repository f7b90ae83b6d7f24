import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { IncomingFile } from '@/application/ports/files';
import { useLongTask } from '@/components/use-long-task';
import { useSignal } from '@/design-system/signal';
import { loadFileFormats } from '@/formats/load-file-formats';
import type { ImportError } from '@/formats/roster/import-limits';
import type { OpenedFile } from '@/formats/roster/open-import-file';
import { fail, type Result } from '@/models/result';
import { usePorts, useToday } from '@/store/hooks';
import { incomingFileUri } from './incoming-file-uri';

type OpenResult = Result<OpenedFile, ImportError>;
type FileSource = () => Promise<IncomingFile | undefined>;

/** `requestId` increases with each file. */
type LatestFile = { result: OpenResult; requestId: number };

type ImportFileState = {
  pickFile: () => void;
  /** From 0 to 1 while a file is being read. */
  progress: number | undefined;
  latest: LatestFile | undefined;
};

/** Opens the file that the user picks or that another app sends. */
export function useImportFile(): ImportFileState {
  const { files } = usePorts();
  const today = useToday();
  const { share: progress, run } = useLongTask();
  const [latest, setLatest] = useState<LatestFile>();
  const lastRequestId = useRef(0);
  const incomingUri = useSignal(incomingFileUri);

  async function readFile(getFile: FileSource): Promise<OpenResult | undefined> {
    const file = await getFile();
    return file && run(async (report) => (await loadFileFormats()).openImportFile(file, today, report));
  }

  async function openFile(getFile: FileSource): Promise<void> {
    lastRequestId.current += 1;
    const requestId = lastRequestId.current;
    const result = await readFile(getFile).catch(() => fail({ code: 'unreadable' }));
    if (result && requestId === lastRequestId.current) setLatest({ result, requestId });
  }

  const openUri = useEffectEvent((uri: string) => openFile(async () => files.open?.(uri)));
  useEffect(() => {
    if (!incomingUri) return;
    incomingFileUri.set(undefined);
    void openUri(incomingUri);
  }, [incomingUri]);

  return { pickFile: () => void openFile(files.pick), progress, latest };
}
