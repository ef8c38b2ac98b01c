import { router } from 'expo-router';
import { useRef } from 'react';
import { startMatch, type MatchSetup } from '@/services/match';
import { useServices } from '@/services/services';
import { useCommand } from './use-command';

/** Shows the match in progress with only the tabs behind it, so Back never reopens a set-up. */
export function goToMatch(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/match');
}

/**
 * Starts a match and shows it. While another is in progress, set-up opens with these picks and
 * offers Resume or Discard. `beforeLeaving` lets a screen drop its guard against being left.
 */
export function useStartMatch(beforeLeaving?: () => void): (setup: MatchSetup) => Promise<void> {
  const run = useCommand();
  const { live } = useServices();
  const started = useRef<string>(null);

  return async (setup) => {
    const playing = live.getState().match;
    // The second tap of a double tap can arrive before the table does.
    if (playing?.id === started.current) return;

    if (playing) {
      const { myHeroId, oppHeroId, oppName, formatId, eventId, round } = setup;
      const picks = Object.entries({ myHeroId, oppHeroId, oppName, formatId, eventId, round });
      const params = Object.fromEntries(picks.filter(([, value]) => value !== null));
      return router.navigate({ pathname: '/new-match', params });
    }

    await run(async (services) => {
      started.current = await startMatch(services, setup);
      beforeLeaving?.();
      goToMatch();
    });
  };
}
