import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classLook } from '@/components/class-look';
import { useHeroText } from '@/components/hero-text';
import type { Hero } from '@/domain/hero';
import { Icon } from '@/ui/icon';
import { Slant } from '@/ui/slant';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Corner {
  /** Who plays this hero. */
  player: string;
  hero: Hero;
  /** As it is typed, where it is asked. */
  life: string;
  onChange: () => void;
  testID: string;
}

function HeroPlate({ player, hero, life, onChange, testID }: Corner): ReactNode {
  const { t } = useTranslation();
  const classes = useHeroText().classes(hero);
  const { color, glyph } = classLook(hero.classes[0]);
  const shownLife = /^\d\d?$/.test(life.trim()) ? life.trim() : '?';
  const spoken = [player, hero.name, classes, t('terms.life', { life: shownLife })].join(', ');

  return (
    <Touchable
      testID={testID}
      aria-label={t('setup.change', { pick: spoken })}
      style={[styles.plate, { backgroundColor: color }]}
      onPress={onChange}
    >
      <View style={styles.watermark}>
        <Icon glyph={glyph} size={120} tone="onFill" />
      </View>
      <Inline>
        <Stack grow>
          <Text variant="label" tone="onFill" numberOfLines={1}>
            {player}
          </Text>
        </Stack>
        <Icon glyph={Repeat} size={18} tone="onFill" />
      </Inline>
      <Inline gap="xs">
        <Text variant="display" tone="onFill">
          {shownLife}
        </Text>
        <Icon glyph={Heart} size={18} tone="onFill" />
      </Inline>
      <Text variant="heading" tone="onFill" numberOfLines={3}>
        {hero.name}
      </Text>
      <Text variant="caption" tone="onFill" numberOfLines={2}>
        {classes}
      </Text>
    </Touchable>
  );
}

/** The two heroes face to face. Pressing one picks it anew. */
export function PairingBoard({ mine, theirs }: { mine: Corner; theirs: Corner }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Inline inset gap="xs" style={styles.board}>
      <HeroPlate {...mine} />
      <HeroPlate {...theirs} />
      <View pointerEvents="none" style={styles.versus}>
        <Slant width={38} height={28} color={colors.ground}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {t('setup.versus')}
          </Text>
        </Slant>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'stretch' },
  plate: {
    flex: 1,
    overflow: 'hidden',
    paddingVertical: SPACE.m,
    paddingLeft: SPACE.l + SPACE.xs,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.control,
  },
  watermark: { position: 'absolute', right: -SPACE.l, bottom: -SPACE.l, opacity: 0.12 },
  versus: { position: 'absolute', top: 54, left: 0, right: 0, alignItems: 'center' },
});
