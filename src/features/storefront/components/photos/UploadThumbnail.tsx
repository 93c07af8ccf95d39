import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { IconTile } from '../../../../components/IconTile';
import { isUploading, type FormPhoto } from '../../usePhotoList';
import { Thumbnail } from './Thumbnail';

/** A form's photo, under a progress bar while it uploads and under a warning if that fails. */
export function UploadThumbnail({ photo, size }: { photo: FormPhoto; size: number }) {
  const { id, image, progress = 0 } = photo;
  return (
    <Thumbnail size={size} photoId={id} localUri={image?.uri}>
      {id === undefined && (
        <Box
          alignItems="center"
          justifyContent="center"
          backgroundColor="scrim"
          style={StyleSheet.absoluteFill}
        >
          {isUploading(photo) ? (
            <Box width="70%" padding="xxs" borderRadius="pill" backgroundColor="surface">
              <Box
                width={`${progress * 100}%`}
                minWidth={6}
                height={6}
                borderRadius="pill"
                backgroundColor="primary"
              />
            </Box>
          ) : (
            <IconTile icon={CircleAlert} tone="negative" size={36} />
          )}
        </Box>
      )}
    </Thumbnail>
  );
}
