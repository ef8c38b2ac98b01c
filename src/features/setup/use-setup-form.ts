import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLayoutEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { proposedLife, SETUP_FORM, type SetupInput, type SetupOutput } from '@/domain/setup-form';
import { useHero } from '@/services/live';
import type { Picks } from './use-steps';

export type SetupForm = UseFormReturn<SetupInput, unknown, SetupOutput>;

/** What is typed during set-up. A starting life follows its hero and the format. */
export function useSetupForm(
  { myHeroId, formatId, oppHeroId }: Picks,
  given: Pick<SetupInput, 'oppName' | 'eventId' | 'round'>,
): SetupForm {
  const startLifeMe = proposedLife(useHero(myHeroId), formatId);
  const startLifeOpp = proposedLife(useHero(oppHeroId), formatId);
  const form = useForm({
    resolver: valibotResolver(SETUP_FORM),
    mode: 'onChange',
    defaultValues: { ...given, startLifeMe, startLifeOpp },
  });
  const { setValue, clearErrors } = form;

  useLayoutEffect(() => {
    setValue('startLifeMe', startLifeMe);
    clearErrors('startLifeMe');
  }, [setValue, clearErrors, startLifeMe, myHeroId, formatId]);

  useLayoutEffect(() => {
    setValue('startLifeOpp', startLifeOpp);
    clearErrors('startLifeOpp');
  }, [setValue, clearErrors, startLifeOpp, oppHeroId, formatId]);

  return form;
}
