import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Badge, FormTextField, IconButton, Text, Touchable } from '@/components/ui';
import { isNameRepeated } from '@/engine/squad/squadRules';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';
import type { Player } from '@/types/player';
import { PositionPicker } from '../PositionPicker';
import type { PreviewForm } from './pasteForm';

interface PreviewRowProps {
  form: PreviewForm;
  index: number;
  teammates: readonly Player[];
  onRemove(index: number): void;
}

export const PreviewRow = memo(function PreviewRow({
  form,
  index,
  teammates,
  onRemove,
}: PreviewRowProps): ReactElement {
  const { control } = form;
  const [isEditingPositions, setIsEditingPositions] = useState(false);
  const positions = useWatch({ control, name: `rows.${index}.positions` }) ?? [];
  const isRepeated = useWatch({
    control,
    name: 'rows',
    compute: (rows) => isNameRepeated(rows[index]?.name ?? '', [...teammates, ...rows.slice(0, index)]),
  });
  const rowErrors = useFormState({ control }).errors.rows?.[index];
  const errorMessage = rowErrors?.name?.message ?? rowErrors?.number?.message;
  const rowLabel = `player ${index + 1}`;
  return (
    <View style={styles.row}>
      <View style={styles.inputs}>
        <FormTextField
          control={control}
          name={`rows.${index}.number`}
          label={`Shirt number of ${rowLabel}`}
          isBare
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          placeholder="#"
          inputMode="numeric"
          style={styles.number}
          inputStyle={styles.numberInput}
        />
        <FormTextField
          control={control}
          name={`rows.${index}.name`}
          label={`Name of ${rowLabel}`}
          isBare
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.name}
          inputStyle={styles.nameInput}
        />
        <Touchable
          aria-label={`Positions of ${rowLabel}`}
          aria-expanded={isEditingPositions}
          onPress={() => setIsEditingPositions(!isEditingPositions)}
          style={styles.positions}
        >
          <Badge label={`${positions[0] ?? 'Any'}${positions.length > 1 ? '+' : ''}`} tone={positions[0]} />
        </Touchable>
        <IconButton
          icon={X}
          label={`Remove ${rowLabel}`}
          surface="none"
          colour="textSecondary"
          onPress={() => onRemove(index)}
        />
      </View>
      {isEditingPositions && (
        <Controller
          control={control}
          name={`rows.${index}.positions`}
          render={({ field }) => <PositionPicker value={field.value} onChange={field.onChange} />}
        />
      )}
      {errorMessage ? (
        <Text role="alert" variant="caption" colour="danger">
          {errorMessage}
        </Text>
      ) : null}
      {isRepeated && (
        <Text variant="caption" colour="warning">
          Same name as another player. Remove this row if it’s the same child.
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -spacing.sm },
  number: { width: 48 },
  numberInput: { paddingHorizontal: 0, textAlign: 'center' },
  name: { flex: 1 },
  nameInput: { paddingHorizontal: 10 },
  positions: { minWidth: 54, justifyContent: 'center', marginRight: -spacing.sm },
});
