/** Gives the member a JSON file as a download. */
export async function handOver(name: string, json: string, session: AbortSignal): Promise<void> {
  const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  session.addEventListener('abort', () => URL.revokeObjectURL(url));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
