import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { AlertPermissionBanner } from '@/components/AlertPermissionBanner';
import { showErrorToast, useAction } from '@/components/hooks/useAction';
import { Icon, ListCard, ListRow, Section, showToast, SwitchRow } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { alertStore, TEST_ALERT_DELAY_SECONDS } from '@/store/match/alertStore';
import { preferencesStore } from '@/store/preferencesStore';

const SWITCHES = [
  { key: 'alertSound', title: 'Sound', subtitle: 'Your phone’s alert tone at every change' },
  { key: 'alertVibration', title: 'Vibration', subtitle: 'A long buzz at every change' },
  { key: 'getReadyAlert', title: 'Get-ready alert', subtitle: 'An extra alert a minute before each change' },
] as const;

export function AlertSettings(): ReactElement {
  const preferences = useAppStore(preferencesStore, (state) => state.preferences);
  const updatePreferences = useAppStore(preferencesStore, (state) => state.updatePreferences);
  const sendTestAlert = useAppStore(alertStore, (state) => state.sendTestAlert);
  const isUndetermined = useAppStore(alertStore, (state) => state.permissions?.notifications === 'undetermined');

  const testAlert = useAction(async () => {
    if (await sendTestAlert()) {
      showToast({ message: `Lock your phone now. The alert comes in ${TEST_ALERT_DELAY_SECONDS} seconds.` });
    } else {
      showToast({ tone: 'danger', message: 'Turn notifications on for Evenside first.' });
    }
  });

  return (
    <Section title="Match alerts">
      <AlertPermissionBanner isPromptPending />
      <ListCard>
        {SWITCHES.map(({ key, title, subtitle }) => (
          <SwitchRow
            key={key}
            title={title}
            subtitle={subtitle}
            value={preferences[key]}
            onChange={(value) => updatePreferences({ [key]: value }).catch(showErrorToast)}
          />
        ))}
        <ListRow
          title="Send a test alert"
          titleColour="accent"
          subtitle={
            isUndetermined
              ? 'Your phone will ask you to allow notifications'
              : `It comes in ${TEST_ALERT_DELAY_SECONDS} seconds, so you can lock the phone`
          }
          trailing={<Icon icon={BellRing} colour="accent" />}
          onPress={testAlert.run}
        />
      </ListCard>
    </Section>
  );
}
