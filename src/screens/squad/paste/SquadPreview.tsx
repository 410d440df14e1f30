import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, IconButton, ListCard, ListRow, Notice, Section } from '@/components/ui';
import { parsePlayerText } from '@/engine/squad/parsePlayerText';
import type { SquadTextResult } from '@/engine/squad/parseSquadText';
import type { Player, PlayerDetails } from '@/types/player';
import { formatCount } from '@/utils/labels';
import { createPreviewSchema, getPreviewRow, type PreviewOutput, type PreviewValues } from './pasteForm';
import { PreviewRow } from './PreviewRow';

interface SquadPreviewProps {
  result: SquadTextResult;
  teammates: readonly Player[];
  onSave(detailsList: PlayerDetails[]): Promise<void>;
  onEditText(hasEdits: boolean): void;
}

export function SquadPreview({ result, teammates, onSave, onEditText }: SquadPreviewProps): ReactElement {
  const form = useForm<PreviewValues, unknown, PreviewOutput>({
    resolver: zodResolver(createPreviewSchema(teammates)),
    defaultValues: { rows: result.players.map(getPreviewRow) },
  });
  const { errors, isDirty } = form.formState;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const [unreadLines, setUnreadLines] = useState(result.unreadLines);
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const submit = useFormSubmit(form, async ({ rows }) => {
    await onSave(rows);
    isSavedRef.current = true;
    navigation.goBack();
  });

  // This is the second step of one route, so Back returns to the text.
  usePreventRemove(true, ({ data }) => (isSavedRef.current ? navigation.dispatch(data.action) : onEditText(isDirty)));

  // An edit to one row can cause or clear a clash in another, so every change validates them all.
  useEffect(() => {
    void form.trigger();
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form]);

  function addUnreadLine(lineIndex: number): void {
    append(getPreviewRow(parsePlayerText(unreadLines[lineIndex])));
    setUnreadLines(unreadLines.filter((_, index) => index !== lineIndex));
  }

  const footerMessage = errors.root?.message ?? (errors.rows && 'Fix the rows marked in red first.');
  const footer = (
    <>
      <ErrorNotice message={footerMessage} />
      {fields.length === 0 ? (
        <Button label="Back to the text" onPress={() => onEditText(isDirty)} />
      ) : (
        <Button label={`Add ${formatCount(fields.length, 'player')}`} isBusy={submit.isRunning} onPress={submit.run} />
      )}
    </>
  );
  const editTextButton = <Button label="Edit text" variant="plain" size="small" onPress={() => onEditText(isDirty)} />;
  return (
    <StackScreen title="Check the squad" actions={editTextButton} footer={footer}>
      {fields.length === 0 && <Notice tone="warning" title="No players to add" message="Try one name on each line." />}
      {unreadLines.length > 0 && (
        <Section title={`${formatCount(unreadLines.length, 'line')} not read as a player`}>
          <ListCard>
            {unreadLines.map((line, index) => (
              <ListRow
                key={index}
                title={line}
                titleColour="textSecondary"
                trailing={
                  <IconButton
                    icon={Plus}
                    label={`Add as a player: ${line}`}
                    surface="raised"
                    onPress={() => addUnreadLine(index)}
                  />
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      {fields.length > 0 && (
        <Section title="Number, name and position">
          {fields.map((field, index) => (
            <PreviewRow key={field.id} form={form} index={index} teammates={teammates} onRemove={remove} />
          ))}
        </Section>
      )}
    </StackScreen>
  );
}
