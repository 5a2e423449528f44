import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/app/services/ServicesProvider';
import type { PickedFile } from '@/types/services';
import { checkImportSize } from '@/utils/formats/importError';
import { isJsonFile, type JsonFile, readJsonFile } from '@/utils/formats/jsonFiles';
import { readTableInSteps, type Table } from '@/utils/formats/readTable';

export type FileContent = JsonFile | { kind: 'table'; table: Table };

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'failed'; fileName: string | null; error: unknown }
  | { status: 'read'; fileName: string; content: FileContent };

interface ImportFile {
  state: ImportState;
  pickFile(): Promise<void>;
  cancelReading(): void;
}

function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Null when `signal` aborts. */
async function readContent(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<FileContent | null> {
  checkImportSize(file.sizeBytes);
  const text = await file.readText();
  if (isJsonFile(file.name, text)) return readJsonFile(text);
  const steps = readTableInSteps(text);
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return { kind: 'table', table: step.value };
    onProgress(step.value);
    await yieldToRenderer();
  }
  return null;
}

/** Picks a file and reads it in steps, so that its progress shows and it can be cancelled. */
export function useImportFile(): ImportFile {
  const { documentExchange } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function readFile(file: PickedFile): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const fileName = file.name;
    const showProgress = (progress: number): void => setState({ status: 'reading', fileName, progress });
    showProgress(0);
    try {
      const content = await readContent(file, signal, showProgress);
      if (content && !signal.aborted) setState({ status: 'read', fileName, content });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', fileName, error });
    }
  }

  return {
    state,
    pickFile: async () => {
      try {
        const file = await documentExchange.pickFile();
        if (file) await readFile(file);
      } catch (error) {
        setState({ status: 'failed', fileName: null, error });
      }
    },
    cancelReading: () => {
      controller.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
