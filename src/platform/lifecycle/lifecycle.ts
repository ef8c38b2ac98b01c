import { AppState } from 'react-native';

import type { Lifecycle } from './contract';

// Under Control Centre or a system prompt iOS reports `inactive`, but the app still runs and its
// notification is still suppressed. Counting that as away would leave the round with no alarm.
const isOnScreen = (state: string | null | undefined): boolean => state !== 'background';

export const lifecycle: Lifecycle = {
  isActive: () => isOnScreen(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(isOnScreen(state));
    });
    return () => subscription.remove();
  },
};
