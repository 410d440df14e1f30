import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { getInitials } from '@/engine/squad/names';
import { useServices } from '@/store/core/hooks';
import { createStylesHook, radius } from '@/theme';
import type { Player } from '@/types/player';
import { Text } from './ui';

interface PlayerAvatarProps {
  player: Pick<Player, 'name' | 'number' | 'photoPath'>;
  size?: number;
  /** What stands in for a missing photo. A player without a shirt number always gets initials. */
  placeholder?: 'number' | 'initials';
}

const LARGE_AVATAR_SIZE = 64;

export function PlayerAvatar({ player, size = 36, placeholder = 'number' }: PlayerAvatarProps): ReactElement {
  const styles = useStyles();
  const { photos } = useServices();
  const [failedPhotoPath, setFailedPhotoPath] = useState<string | null>(null);
  const { photoPath } = player;
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.avatar, dimensions]}>
      {photoPath !== null && photoPath !== failedPhotoPath ? (
        <Image
          source={{ uri: photos.getPhotoUri(photoPath) }}
          onError={() => setFailedPhotoPath(photoPath)}
          style={dimensions}
        />
      ) : (
        <Text variant={size >= LARGE_AVATAR_SIZE ? 'figureLarge' : 'figureSmall'} isCompact>
          {(placeholder === 'number' ? player.number : null) ?? getInitials(player.name, 2)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colours.track,
  },
}));
