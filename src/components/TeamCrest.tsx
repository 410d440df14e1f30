import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '@/engine/squad/names';
import { TEAM_COLOUR_PRESETS, useTheme } from '@/theme';
import type { Team } from '@/types/team';
import { Text } from './ui';

export function TeamCrest({ team }: { team: Pick<Team, 'name' | 'colour'> }): ReactElement {
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={[styles.crest, { backgroundColor: TEAM_COLOUR_PRESETS[team.colour][scheme] }]}>
      <Text variant="figure" colour="onFill" isCompact>
        {getInitials(team.name, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
