import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Button, Icon, IconButton, Notice } from '@/components/ui';
import type { PhotoSource } from '@/services/types';
import { createStylesHook, radius, spacing } from '@/theme';

interface PhotoPickerProps {
  name: string;
  photoPath: string | null;
  /** Resolves to false if the coach refused the permission. */
  onPick(source: PhotoSource): Promise<boolean>;
  onRemove(): void;
}

/** In a narrower window the buttons fit on one line only without their icons and beside a smaller avatar. */
const WIDE_WINDOW_WIDTH = 390;
const SOURCE_LABELS: Record<PhotoSource, string> = { camera: 'the camera', library: 'your photos' };

export function PhotoPicker({ name, photoPath, onPick, onRemove }: PhotoPickerProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const avatarSize = isWide ? 72 : 52;
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const pickPhoto = useAction(async (source: PhotoSource) => setDeniedSource((await onPick(source)) ? null : source));
  return (
    <>
      <View style={styles.row}>
        {photoPath === null && name.trim() === '' ? (
          <View style={[styles.placeholder, { width: avatarSize, height: avatarSize }]}>
            <Icon icon={UserRound} size={32} colour="textSecondary" />
          </View>
        ) : (
          <PlayerAvatar player={{ name, number: null, photoPath }} size={avatarSize} />
        )}
        <View style={styles.buttons}>
          <Button
            label="Camera"
            accessibilityLabel="Take a photo"
            icon={isWide ? Camera : undefined}
            variant="secondary"
            size="small"
            onPress={() => pickPhoto.run('camera')}
          />
          <Button
            label="Photos"
            accessibilityLabel="Choose a photo"
            icon={isWide ? ImageIcon : undefined}
            variant="secondary"
            size="small"
            onPress={() => pickPhoto.run('library')}
          />
          {photoPath !== null && <IconButton icon={X} label="Remove photo" surface="raised" onPress={onRemove} />}
        </View>
      </View>
      {deniedSource && (
        <Notice
          tone="warning"
          message={`Evenside isn’t allowed to use ${SOURCE_LABELS[deniedSource]}, so initials will show instead. You can allow it in your phone’s settings.`}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.track,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
