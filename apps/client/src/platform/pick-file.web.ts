import type { DropListener, PickedFile } from './pick-file';

const pickedOf = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release() {},
});

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no event to an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? pickedOf(file) : null);
    };
    input.click();
  });
}

/** The whole window takes the drop, since the browser would open a file that missed a smaller target. */
export function listenForDrops({ onHover, onDrop }: DropListener): () => void {
  const listening = new AbortController();
  const on = (type: 'dragover' | 'dragleave' | 'drop', handle: (files: FileList) => void) =>
    addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        onHover(type === 'dragover');
        handle(event.dataTransfer.files);
      },
      { signal: listening.signal },
    );
  on('dragover', () => {});
  on('dragleave', () => {});
  on('drop', (files) => onDrop([...files].map(pickedOf)));
  return () => listening.abort();
}
