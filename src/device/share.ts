import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Android parses a file's address as a strict URI, which refuses brackets and the like.
const UNSAFE_IN_A_NAME = /[^\p{L}\p{N} .()_-]|^\.+/gu;
// A name may take 255 bytes, and a letter up to three.
const LONGEST_NAME = 85;

/** Other apps show a file's own name, so they are given a copy that is named by its title. */
export async function shareCopy(file: File, { mime, title }: { mime: string; title: string }) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const copy = new File(folder, title.slice(-LONGEST_NAME).replace(UNSAFE_IN_A_NAME, '_'));
  await file.copy(copy);
  await shareAsync(copy.uri, { mimeType: mime, dialogTitle: title });
}
