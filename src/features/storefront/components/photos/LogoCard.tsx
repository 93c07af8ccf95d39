import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useExclusiveAction } from '../../../../components/useExclusiveAction';
import type { PhotoList } from '../../usePhotoList';
import { PhotoProblems } from './PhotoProblems';
import { UploadThumbnail } from './UploadThumbnail';

const LOGO_SIZE = 60;

export function LogoCard({ photoList }: { photoList: PhotoList }) {
  const { t } = useTranslation('storefront');
  const { runAction: pickLogo } = useExclusiveAction(photoList.replacePhotos);
  const [logo] = photoList.photos;

  return (
    <Card>
      <Box flexDirection="row" alignItems="center">
        <Touchable label={null} onPress={pickLogo} style={{ flex: 1 }}>
          <Box flexDirection="row" alignItems="center" gap="m">
            {logo ? (
              <UploadThumbnail photo={logo} size={LOGO_SIZE} />
            ) : (
              <IconTile icon={ImagePlus} size={LOGO_SIZE} />
            )}
            <Box flex={1}>
              <Text variant="bodyStrong">{t(logo ? 'logo.change' : 'logo.add')}</Text>
              <Text variant="caption">{t('optional')}</Text>
            </Box>
          </Box>
        </Touchable>
        {logo && (
          <IconButton
            icon={Trash}
            color="textMuted"
            label={t('logo.remove')}
            onPress={() => photoList.removePhoto(logo.key)}
          />
        )}
      </Box>
      <PhotoProblems photoList={photoList} />
    </Card>
  );
}
