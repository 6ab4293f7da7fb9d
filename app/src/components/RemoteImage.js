import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import Icon from './Icon';

/** A picture from the API. An icon holds its place while it loads, and if it is absent or fails. */
export default function RemoteImage({
  url,
  placeholderIcon = 'image-outline',
  contentFit = 'contain',
  style,
}) {
  const { apiUrl } = useServices();
  const [loadedUrl, setLoadedUrl] = useState();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(!url || loadedUrl !== url) && (
        <Icon name={placeholderIcon} size={26} color="borderStrong" style={styles.placeholder} />
      )}
      {Boolean(url) && (
        <Image
          source={url.startsWith('/') ? apiUrl + url : url}
          recyclingKey={url}
          contentFit={contentFit}
          onLoad={() => setLoadedUrl(url)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  placeholder: { position: 'absolute' },
  image: { width: '100%', height: '100%' },
});
