import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { FieldRow } from '../../../../components/FieldRow';
import { CardHeading } from '../../../../components/Heading';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../theme/theme';
import { MAX_PHOTO_COUNT } from '../../product';
import type { PhotoList } from '../../usePhotoList';
import { PhotoProblems } from './PhotoProblems';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 128;
const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

function useTileSize(): number {
  const { spacing } = useTheme();
  // The screen's margin and the card's padding, on both sides.
  const contentWidth = useWindowDimensions().width - 4 * spacing.l;
  const gapsWidth = (COLUMN_COUNT - 1) * spacing.s;
  return Math.min(Math.floor((contentWidth - gapsWidth) / COLUMN_COUNT), MAX_TILE_SIZE);
}

export function ProductPhotosCard({ photoList }: { photoList: PhotoList }) {
  const { t } = useTranslation('storefront');
  const tileSize = useTileSize();
  const { photos, addPhotos } = photoList;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const counter = t('photos.counter', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT });

  return (
    <Card>
      <CardHeading title={t('photos.title')} accessory={<Text variant="caption">{counter}</Text>} />
      {photos.length > 0 && (
        <Box flexDirection="row" flexWrap="wrap" gap="s">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              index={index}
              size={tileSize}
              photoList={photoList}
            />
          ))}
        </Box>
      )}
      {photos.length > 1 && <Text variant="caption">{t('photos.hint')}</Text>}
      <PhotoProblems photoList={photoList} />
      {remainingCount > 0 && (
        <FieldRow>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="tonal"
              size="small"
              icon={icon}
              label={t(`photos.${source}`)}
              onPress={() => addPhotos(source, remainingCount)}
            />
          ))}
        </FieldRow>
      )}
    </Card>
  );
}
