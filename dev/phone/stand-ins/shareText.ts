/** Downloads the text, in place of the system's share sheet. */
export function shareText(text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = 'shared.txt';
  link.click();
  return Promise.resolve();
}
