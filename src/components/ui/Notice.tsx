import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const NOTICE_ICONS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
} as const;

export interface LabelledAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone: keyof typeof NOTICE_ICONS;
  title?: string;
  message: string;
  action?: LabelledAction;
  /** A control at the right edge. */
  accessory?: ReactNode;
}

export function Notice({ tone, title, message, action, accessory }: NoticeProps): ReactElement {
  const { tints } = useTheme();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tints[tone] }]}>
      <Icon icon={NOTICE_ICONS[tone]} colour={tone} />
      <View style={styles.body}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable feedback="dim" onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" colour={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: radius.md },
  body: { flex: 1, gap: spacing.xxs, justifyContent: 'center' },
  action: { justifyContent: 'center', marginBottom: -12, paddingVertical: 12 },
});
