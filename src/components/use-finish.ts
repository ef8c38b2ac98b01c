import type { Href } from 'expo-router';
import { useRef } from 'react';
import type { Services } from '@/services/services';
import { useGoBack } from '@/ui/go-back';
import { useCommand } from './use-command';
import { useLeaveGuard } from './use-leave-guard';

/** Runs an editor's last command, and leaves if it worked: back, or wherever `leave` goes. */
export type Finish = <Result>(
  command: (services: Services) => Promise<Result>,
  leave?: (result: Result) => void,
) => Promise<unknown>;

/** Until then it guards the changes. `parent` is where Back leads when no screen came before. */
export function useFinish(hasChanges: boolean, parent: Href): Finish {
  const run = useCommand();
  const goBack = useGoBack(parent);
  const release = useLeaveGuard(hasChanges);
  // A second tap can land while the saved form slides away.
  const isFinishing = useRef(false);

  return async (command, leave = () => goBack()) => {
    if (isFinishing.current) return;
    isFinishing.current = true;
    isFinishing.current = await run(async (services) => {
      const result = await command(services);
      release();
      leave(result);
    });
  };
}
