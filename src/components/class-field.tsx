import type { ReactNode } from 'react';
import { HERO_CLASSES } from '@/domain/hero';
import { useFormats } from '@/i18n/formats';
import { useLive } from '@/services/live';
import { ChoiceField } from '@/ui/choice-field';
import type { FieldProps } from '@/ui/field';
import { ClassMark } from './hero-mark';
import { useHeroText } from './hero-text';

interface Props extends FieldProps {
  value: string | null;
  onChange: (heroClass: string | null) => unknown;
  /** The first choice, which is no class. */
  noneTitle: string;
  testID?: string;
}

/** Offers the game's classes, and any other that an imported hero has. */
export function ClassField({ noneTitle, ...field }: Props): ReactNode {
  const { className } = useHeroText();
  const { compare } = useFormats();
  const heroes = useLive((state) => state.heroes);
  const inUse = [field.value ?? [], ...heroes.map((hero) => hero.classes)].flat();
  const choices = [...new Set([...HERO_CLASSES, ...inUse])]
    .map((value) => ({ value, title: className(value) }))
    .sort((a, b) => compare(a.title, b.title));

  return (
    <ChoiceField
      {...field}
      choices={[{ value: null, title: noneTitle }, ...choices].map((choice) => ({
        ...choice,
        leading: <ClassMark heroClass={choice.value} size={26} />,
        testID: `class-option-${choice.value ?? 'none'}`,
      }))}
    />
  );
}
