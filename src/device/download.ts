import { File } from 'expo-file-system';
import type { Download } from './types';

// Both platforms give an error's status only in its message.
const STATUS_IN_MESSAGE = /\bHTTP (\d{3})\b/;

// On Android, a download that is cancelled between two reads never settles.
function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was cancelled')));
  });
}

export async function downloadTo(file: File, download: Download): Promise<number> {
  const task = File.createDownloadTask(download.url, file, {
    headers: download.headers,
    signal: download.signal,
    // The result of an iOS background transfer is lost when the app is launched again.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => download.onProgress(bytesWritten),
  });
  try {
    await Promise.race([task.downloadAsync(), rejectOnAbort(download.signal)]);
    return 200;
  } catch (error) {
    const status = STATUS_IN_MESSAGE.exec(String(error))?.[1];
    if (!status) throw error;
    return Number(status);
  } finally {
    task.release();
  }
}
