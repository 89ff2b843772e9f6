import * as ImagePicker from 'expo-image-picker';
import type { Camera } from './types';

const addressesIn = (result: ImagePicker.ImagePickerResult) =>
  result.assets?.map((asset) => asset.uri) ?? [];

export const camera: Camera = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () =>
    addressesIn(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }))[0] ?? null,
  // The system's picker needs no permission.
  pickPhotos: async (limit) =>
    addressesIn(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        shouldDownloadFromNetwork: true,
      }),
    ),
  async pendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? addressesIn(result) : [];
  },
};
