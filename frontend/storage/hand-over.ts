import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Gives the member a JSON file through the share sheet. The receiving app may read it after the
 * sheet has closed, so the copy stays until `clearCache`.
 */
export async function handOver(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
