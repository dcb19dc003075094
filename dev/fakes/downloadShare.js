/** Saves a share as a browser download. Shared text becomes a `.txt` file. */
export function downloadShare({ title, message, fileName, content }) {
  const link = document.createElement('a');
  link.download = fileName ?? `${title}.txt`;
  link.href = URL.createObjectURL(content ?? new Blob([message], { type: 'text/plain' }));
  link.click();
  URL.revokeObjectURL(link.href);
}
