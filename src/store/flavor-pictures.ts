import type { Flavor } from '../domain/flavor';
import type { Services } from '../services/services';

/** The flavor's first photo or its artwork. Resolves to null if it has none or it is unavailable. */
export async function readPicture({ api, images, photos }: Services, flavor: Flavor) {
  const [photoFileName] = flavor.photoFileNames;
  if (photoFileName !== undefined) return photos.readPhoto(photoFileName);
  return flavor.imageUrl === null ? null : images.readImage(api.serverUrl + flavor.imageUrl);
}
