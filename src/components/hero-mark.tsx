import type { ReactNode } from 'react';
import type { Hero } from '@/domain/hero';
import { Icon } from '@/ui/icon';
import { Slant } from '@/ui/slant';
import { classLook } from './class-look';

export function ClassMark({
  heroClass,
  size = 36,
}: {
  heroClass?: string | null;
  size?: number;
}): ReactNode {
  const { color, glyph } = classLook(heroClass);
  return (
    <Slant width={Math.round(size * 1.15)} height={size} color={color}>
      <Icon glyph={glyph} size={Math.round(size * 0.56)} tone="onFill" />
    </Slant>
  );
}

/** A hero's emblem, which is that of its first class. */
export function HeroMark({ hero, size }: { hero: Hero | null; size?: number }): ReactNode {
  return <ClassMark heroClass={hero?.classes[0]} size={size} />;
}
