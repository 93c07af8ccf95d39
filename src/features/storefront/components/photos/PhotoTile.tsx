import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/Badge';
import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { MaxFontScaleContext } from '../../../../components/fontScale';
import { Sheet } from '../../../../components/Sheet';
import { Touchable } from '../../../../components/Touchable';
import { isRejected, isUploading, type FormPhoto, type PhotoList } from '../../usePhotoList';
import { RequestFailureBanner } from '../RequestFailureBanner';
import { UploadThumbnail } from './UploadThumbnail';

const PREVIEW_SIZE = 220;

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  size: number;
  photoList: PhotoList;
}

/** One photo of a product. Pressing it offers to make it the cover or to remove it. */
export function PhotoTile({ photo, index, size, photoList }: PhotoTileProps) {
  const { t } = useTranslation('storefront');
  const [isOpen, setIsOpen] = useState(false);
  const isCover = index === 0;
  const title = t('photos.numbered', { number: index + 1 });
  const labelParts = [
    title,
    isCover && t('photos.cover'),
    isUploading(photo) &&
      t('photos.progress', { percent: Math.round((photo.progress ?? 0) * 100) }),
    Boolean(photo.error) && t('photos.failed'),
  ];

  function makeCover(): void {
    setIsOpen(false);
    photoList.setCover(photo.key);
  }

  return (
    <>
      <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={() => setIsOpen(true)}>
        <UploadThumbnail photo={photo} size={size} />
        {isCover && photo.id !== undefined && (
          <Box position="absolute" left={4} right={4} bottom={4} alignItems="flex-start">
            <MaxFontScaleContext value={1}>
              <Badge tone="accent" label={t('photos.cover')} />
            </MaxFontScaleContext>
          </Box>
        )}
      </Touchable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Box alignItems="center" paddingBottom="s">
          <UploadThumbnail photo={photo} size={PREVIEW_SIZE} />
        </Box>
        <RequestFailureBanner
          error={photo.error}
          onRetry={isRejected(photo) ? undefined : photoList.retryUploads}
        />
        {!isCover && <Button icon={Star} label={t('photos.makeCover')} onPress={makeCover} />}
        <Button
          variant="dangerTonal"
          icon={Trash}
          label={t('photos.remove')}
          onPress={() => photoList.removePhoto(photo.key)}
        />
      </Sheet>
    </>
  );
}
