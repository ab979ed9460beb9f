import uniqueId from 'lodash/uniqueId';
import { useRef, useState } from 'react';

import { useServices } from '@/context/services';
import { type ImportContent, readImportFile } from '@/lib/files/readImportFile';
import type { ParseResult } from '@/lib/input/parseResult';

interface ImportFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name?: string;
  /** Null while the file is being read. */
  result: ParseResult<ImportContent> | null;
}

const READ_FAILURE = {
  ok: false,
  error:
    'The file could not be opened. If it is in cloud storage, download it to this device first.',
} as const;

export function useImportFile(): { file: ImportFile | null; pickFile: () => void } {
  const { files } = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  // The system picker rejects a second request while it is open.
  const isBusy = useRef(false);

  async function pickAndReadFile(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    const id = uniqueId();
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      setFile({ id, name: pickedFile.name, result: null });
      // Parsing blocks the thread, so the progress message needs a frame first.
      await new Promise(requestAnimationFrame);
      setFile({ id, name: pickedFile.name, result: await readImportFile(pickedFile) });
    } catch {
      setFile({ id, result: READ_FAILURE });
    } finally {
      isBusy.current = false;
    }
  }

  return { file, pickFile: () => void pickAndReadFile() };
}
