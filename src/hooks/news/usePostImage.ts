import {describePostImage} from '../../services/news';
import {useStoredFile} from '../files/useStoredFile';

/** Downloads the image with the member's token and keeps it for offline use. */
export function usePostImage(imageUrl: string) {
  return useStoredFile(describePostImage(imageUrl));
}
