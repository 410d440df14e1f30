import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { radius, spacing, TEAM_COLOUR_PRESETS, useTheme } from '@/theme';
import { TEAM_COLOURS, type TeamColour } from '@/types/team';

export function ColourPicker({
  value,
  onChange,
}: {
  value: TeamColour;
  onChange(colour: TeamColour): void;
}): ReactElement {
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label="Team colour" style={styles.grid}>
      {TEAM_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={TEAM_COLOUR_PRESETS[colour].label}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.swatch, { backgroundColor: TEAM_COLOUR_PRESETS[colour][scheme] }]}
        >
          {colour === value && <Icon icon={Check} size={24} colour="onFill" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: { flexBasis: '17%', flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
