import { CommonActions, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertPermissionBanner } from '@/components/AlertPermissionBanner';
import { showErrorToast, useAction } from '@/components/hooks/useAction';
import { StackScreen } from '@/components/StackScreen';
import { Button, Notice, Section } from '@/components/ui';
import { hasSubstitutes } from '@/engine/match/listMatchAlerts';
import { useAppStore, useServices } from '@/store/core/hooks';
import { alertStore } from '@/store/match/alertStore';
import type { LoadedMatch } from '@/store/match/loadMatch';
import { matchStore, showMatch } from '@/store/match/matchStore';
import { spacing } from '@/theme';
import { formatHalves, getFormatLabel } from '@/utils/labels';
import { Bench } from './Bench';
import { CountdownCard } from './ChangeCard';
import { LivePitch } from './LivePitch';

const PLANNING_ROUTES: readonly string[] = ['RotaSettings', 'RotaPreview'];

export function BeforeKickOff({ loadedMatch }: { loadedMatch: LoadedMatch }): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const match = useMemo(() => showMatch(loadedMatch, 0), [loadedMatch]);
  const { fixture, state } = match;
  const startMatch = useAppStore(matchStore, (store) => store.kickOff);
  const requestNotifications = useAppStore(alertStore, (store) => store.requestNotifications);
  const isUndetermined = useAppStore(alertStore, (store) => store.permissions?.notifications === 'undetermined');
  const hasAlerts = hasSubstitutes(state);

  const kickOff = useAction(async () => {
    // A failed prompt must not hold up the match.
    if (hasAlerts) await requestNotifications().catch(showErrorToast);
    await startMatch(fixture.id);
    haptics.play('event');
    // Back must not return to a rota that can no longer be edited.
    navigation.dispatch((navigationState) => {
      const routes = navigationState.routes.filter((route) => !PLANNING_ROUTES.includes(route.name));
      return CommonActions.reset({ ...navigationState, routes, index: routes.length - 1 });
    });
  });

  const permissionReason = (
    <Notice
      tone="accent"
      title="Get buzzed at every change"
      message="When you kick off, your phone asks to allow notifications. They name who comes on and off, even with the phone in your pocket."
    />
  );
  const footer = (
    <>
      {hasAlerts && <AlertPermissionBanner isPromptPending />}
      <Button label="Kick off" icon={Play} isBusy={kickOff.isRunning} onPress={kickOff.run} />
    </>
  );
  return (
    <StackScreen
      title="Starting line-up"
      subtitle={`${fixture.opponent} · ${getFormatLabel(fixture.format)} · ${formatHalves(fixture)}`}
      footer={footer}
    >
      <View style={styles.content}>
        {hasAlerts && isUndetermined && permissionReason}
        <LivePitch match={match} />
        <Section title="Bench">
          <Bench match={match} />
        </Section>
        <CountdownCard match={match} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm + spacing.xs } });
