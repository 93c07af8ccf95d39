import { skipToken } from '@reduxjs/toolkit/query/react';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { useGetThumbnailSourceQuery } from '../../storefrontQueries';

interface ThumbnailProps {
  size: number;
  photoId?: string;
  /** A file on the device, which is shown instead of downloading photoId. */
  localUri?: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A square photo. An icon shows without one, while it loads and if it fails to. */
export function Thumbnail({ size, photoId, localUri, children }: ThumbnailProps) {
  const { currentData } = useGetThumbnailSourceQuery(photoId && !localUri ? photoId : skipToken);
  const source = localUri ? { uri: localUri } : currentData;

  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="field"
      backgroundColor="surfaceMuted"
    >
      <Icon icon={ImageIcon} color="controlTrack" size={22} />
      {source && (
        <Image
          key={source.uri}
          source={source}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Box>
  );
}
