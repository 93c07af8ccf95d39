import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { toFailure, type Failure } from '../../api/Failure';
import type { ImagePickerResult, ImagePickerSource, PickedImage } from '../../services/ImagePicker';
import { useServices } from '../../services/ServicesContext';
import { useUploadPhotoMutation } from './storefrontMutations';

const REJECTED_FILE_CODES: Failure['code'][] = [
  'invalid_photo',
  'payload_too_large',
  'photo_too_large',
  'unsupported_photo_format',
];

/** A photo is stored once it has an id, has failed if it has an error, and is uploading otherwise. */
export interface FormPhoto {
  key: string;
  id?: string;
  /** Present for a photo that was picked in this form. */
  image?: PickedImage;
  /** From 0 to 1. */
  progress?: number;
  error?: unknown;
}

type PickerProblem = Exclude<ImagePickerResult['status'], 'picked' | 'cancelled'>;

export type PhotoList = ReturnType<typeof usePhotoList>;

export function isUploading({ id, error }: FormPhoto): boolean {
  return id === undefined && !error;
}

/** The server refused the file itself, so a retry cannot succeed. */
export function isRejected({ error }: FormPhoto): boolean {
  return REJECTED_FILE_CODES.includes(toFailure(error).code);
}

function toStoredPhotos(ids: string[]): FormPhoto[] {
  return ids.map((id) => ({ key: id, id }));
}

/** The photos of a form, cover first. Each one uploads as soon as it is picked. */
export function usePhotoList(savedIds: string[]) {
  const { imagePicker } = useServices();
  const [uploadPhoto] = useUploadPhotoMutation();
  // A refresh can change savedIds while the form is open, which is not an edit.
  const [initialIds] = useState(savedIds);
  const [photos, setPhotos] = useState(() => toStoredPhotos(initialIds));
  const [pickerProblem, setPickerProblem] = useState<PickerProblem | null>(null);

  function updatePhoto(key: string, changes: Partial<FormPhoto>): void {
    setPhotos((current) =>
      current.map((photo) => (photo.key === key ? { ...photo, ...changes } : photo)),
    );
  }

  function startUpload({ key, image }: FormPhoto): void {
    if (!image) return;
    updatePhoto(key, { progress: 0, error: undefined });
    void uploadPhoto({ image, onProgress: (progress) => updatePhoto(key, { progress }) }).then(
      ({ data, error }) => updatePhoto(key, { id: data?.id, error }),
    );
  }

  function retryUploads(): void {
    photos.filter((photo) => photo.error && !isRejected(photo)).forEach(startUpload);
  }

  async function pickPhotos(source: ImagePickerSource, maxCount: number): Promise<FormPhoto[]> {
    const result = await imagePicker.pickImages(source, maxCount);
    const { status } = result;
    setPickerProblem(status === 'picked' || status === 'cancelled' ? null : status);
    return status === 'picked' ? result.images.map((image) => ({ key: createUuid(), image })) : [];
  }

  async function addPhotos(source: ImagePickerSource, maxCount: number): Promise<void> {
    const pickedPhotos = await pickPhotos(source, maxCount);
    setPhotos((current) => [...current, ...pickedPhotos]);
    pickedPhotos.forEach(startUpload);
  }

  /** Replaces the list with one photo from the gallery. */
  async function replacePhotos(): Promise<void> {
    const [photo] = await pickPhotos('gallery', 1);
    if (!photo) return;
    setPhotos([photo]);
    startUpload(photo);
  }

  function removePhoto(key: string): void {
    setPhotos((current) => current.filter((photo) => photo.key !== key));
  }

  function setCover(key: string): void {
    setPhotos((current) => [
      ...current.filter((photo) => photo.key === key),
      ...current.filter((photo) => photo.key !== key),
    ]);
  }

  function resetPhotos(ids = initialIds): void {
    setPhotos(toStoredPhotos(ids));
  }

  return {
    photos,
    initialIds,
    storedIds: photos.flatMap(({ id }) => id ?? []),
    hasChanges: photos.map(({ key }) => key).join() !== initialIds.join(),
    failedPhoto: photos.find(({ error }) => error),
    pickerProblem,
    addPhotos,
    replacePhotos,
    removePhoto,
    setCover,
    resetPhotos,
    retryUploads,
  };
}
