import { useState } from 'react';

import { useWindowEvent } from '../shell/useWindowEvent';

function hasFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes('Files') ?? false;
}

/**
 * Takes a file that is dropped anywhere on the page, which the browser would otherwise open itself.
 * Returns whether one is being dragged over the page.
 */
export function useFileDrop(onDrop: (file: File) => void): boolean {
  const [isDragOver, setIsDragOver] = useState(false);

  useWindowEvent('dragover', (event) => {
    if (!hasFiles(event)) return;
    event.preventDefault();
    setIsDragOver(true);
  });
  useWindowEvent('dragleave', () => setIsDragOver(false));
  useWindowEvent('drop', (event) => {
    const file = event.dataTransfer?.files.item(0);
    setIsDragOver(false);
    if (!file) return;
    event.preventDefault();
    onDrop(file);
  });

  return isDragOver;
}
