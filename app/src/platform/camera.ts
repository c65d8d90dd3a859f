import { File, Paths } from 'expo-file-system';
import { cameraWith } from './imagePicker';

export const camera = cameraWith((uri) => {
  // Anything elsewhere would be the user's own picture, and not a copy.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
});
