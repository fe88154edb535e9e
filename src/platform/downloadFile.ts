// Revoking the URL at once cancels the download in some browsers.
const REVOKE_DELAY_MS = 60_000;

/** Browser only: saves `file` through the download manager. */
export function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
