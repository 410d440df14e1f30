import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '@/types/errors';
import { RESULTS_WARNING } from '@/utils/labels';
import { useAction } from './hooks/useAction';
import { Button, ErrorNotice, IconButton, ListCard, Sheet, SwitchRow, Text } from './ui';

interface SeasonShareProps {
  title: string;
  /** Says what the file holds. */
  description: string;
  /** Names what the switch adds. */
  resultsLabel: string;
  submitLabel: string;
  share(options: { includesResults: boolean }): Promise<void>;
}

function SeasonShareSheet(props: SeasonShareProps & { onClose(): void }): ReactElement {
  const { title, description, resultsLabel, submitLabel, share, onClose } = props;
  const [includesResults, setIncludesResults] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submit = useAction(
    () => share({ includesResults }).then(onClose),
    (error) => setErrorMessage(getErrorMessage(error)),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Text colour="textSecondary">{description} Ability, ratings and notes are never included.</Text>
      <ListCard>
        <SwitchRow
          title={resultsLabel}
          subtitle={RESULTS_WARNING}
          value={includesResults}
          onChange={setIncludesResults}
        />
      </ListCard>
      <ErrorNotice message={errorMessage} />
      <Button label={submitLabel} icon={Share} isBusy={submit.isRunning} onPress={submit.run} />
    </Sheet>
  );
}

/** A header button that opens a sheet in which results are left out, each time, until the coach adds them. */
export function SeasonShareButton(props: SeasonShareProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={props.title} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SeasonShareSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
