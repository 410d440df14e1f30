import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CheckMark, ListCard, Text, TextField, Touchable } from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { canStart, type ResultInput } from '@/engine/match/record/manualResult';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES, spacing, TEXT_STYLES, useTheme } from '@/theme';
import type { PlayerMatch } from '@/types/record';
import type { ResultDraft } from './ResultDraft';

interface MinutesTableProps {
  draft: ResultDraft;
  errors: FieldErrors<ResultInput>['players'];
  hasKeeper: boolean;
}

function MinutesTableRow({ draft, errors, hasKeeper, row }: MinutesTableProps & { row: PlayerMatch }): ReactElement {
  const { input, preview, getName, updateInput } = draft;
  const { colours } = useTheme();
  const name = getName(row.playerId);
  const index = input.players.findIndex((player) => player.playerId === row.playerId);
  const rowErrors = errors?.[index];
  const errorMessage = rowErrors?.minutesPlayed?.message ?? rowErrors?.keeperMinutes?.message;

  function updatePlayer(values: Partial<ResultInput['players'][number]>): void {
    updateInput((current) => ({
      ...current,
      players: current.players.map((player) => (player.playerId === row.playerId ? { ...player, ...values } : player)),
    }));
  }

  function renderCell(field: 'minutesPlayed' | 'keeperMinutes', label: string): ReactElement {
    return (
      <TextField
        isBare
        label={`${label}: ${name}`}
        value={input.players[index][field] ?? String(row[field])}
        errorMessage={rowErrors?.[field]?.message}
        onChangeText={(text) => updatePlayer({ [field]: text })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.column}
        inputStyle={[styles.cell, { backgroundColor: colours.background }]}
      />
    );
  }

  return (
    <View style={styles.rowFrame}>
      <View style={styles.row}>
        <View style={styles.name}>
          <Text variant="bodyStrong" numberOfLines={name.includes(' ') ? 2 : 1}>
            {name}
          </Text>
          {row.possibleMinutes < getMatchMinutes(preview.fixture) && (
            <Text variant="small" colour="textSecondary">{`Available for ${row.possibleMinutes} min`}</Text>
          )}
        </View>
        <Touchable
          role="checkbox"
          aria-label={`Started: ${name}`}
          aria-checked={row.started}
          disabled={!canStart(row, preview.events)}
          onPress={() => updatePlayer({ started: !row.started })}
          style={[styles.column, styles.check]}
        >
          <CheckMark isChecked={row.started} />
        </Touchable>
        {renderCell('minutesPlayed', 'Minutes played')}
        {hasKeeper && renderCell('keeperMinutes', 'Minutes in goal')}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" colour="danger" align="right">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

export function MinutesTable(props: MinutesTableProps): ReactElement {
  const headings = ['Started', 'Played', ...(props.hasKeeper ? ['In goal'] : [])];
  return (
    <ListCard>
      <View aria-hidden style={[styles.rowFrame, styles.row]}>
        <Text variant="small" colour="textSecondary" isCompact style={styles.name}>
          Player
        </Text>
        {headings.map((heading) => (
          <Text key={heading} variant="small" colour="textSecondary" align="center" isCompact style={styles.column}>
            {heading}
          </Text>
        ))}
      </View>
      {props.draft.preview.playerMatches.map((row) => (
        <MinutesTableRow key={row.playerId} {...props} row={row} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rowFrame: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  column: { width: 54 },
  check: { alignItems: 'center', justifyContent: 'center' },
  cell: {
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.figure,
    fontSize: TEXT_STYLES.figure.fontSize,
  },
});
