/** Safari reads the file only once the member has answered its question. */
const KEPT_MS = 60_000;

/** Gives the member a JSON file as a download. */
export async function handOver(name: string, json: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), KEPT_MS);
}
