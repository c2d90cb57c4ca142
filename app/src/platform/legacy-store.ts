import { File, Paths } from 'expo-file-system';

/** What an earlier app left in this app's documents folder. It is only read. */
export async function readLegacyStores(): Promise<(string | Uint8Array)[]> {
  const files = ['legacy-tests.json', 'legacy-tests.csv'].map((name) => new File(Paths.document, name));
  return Promise.all(files.filter((file) => file.exists).map((file) => file.bytes()));
}
