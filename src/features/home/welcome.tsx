import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classLook } from '@/components/class-look';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Slant } from '@/ui/slant';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { useRoom } from '@/ui/use-room';
import { EventsRow } from './event-card';

const LINE_UP = ['Guardian', 'Ninja', 'Warrior', 'Brute', 'Runeblade'].map(classLook);

/** Home before the first match: what the two buttons below do, and what else there is. */
export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const hasPicture = useRoom() !== 'low';
  return (
    <>
      <Stack inset gap="m" testID="welcome" style={styles.intro}>
        {hasPicture && (
          <View style={styles.lineUp}>
            {LINE_UP.map(({ color, glyph }) => (
              <View key={color} style={styles.plate}>
                <Slant width={72} height={120} color={color}>
                  <Icon glyph={glyph} size={30} tone="onFill" />
                </Slant>
              </View>
            ))}
          </View>
        )}
        <Text variant="title" level={2} centered>
          {t('home.welcomeTitle')}
        </Text>
        <Text tone="muted" centered style={styles.message}>
          {t('home.welcome')}
        </Text>
      </Stack>
      <Stack>
        <EventsRow />
        <Row
          leads
          title={t('tabs.guides')}
          detail={t('home.guidesHint')}
          leading={<Icon glyph={BookOpen} tone="muted" />}
          onPress={() => router.navigate('/guides')}
        />
        <Row
          leads
          title={t('import.title')}
          detail={t('home.importHint')}
          leading={<Icon glyph={FileUp} tone="muted" />}
          onPress={() => router.navigate('/import')}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  lineUp: { flexDirection: 'row', marginBottom: SPACE.m },
  /** Leaning plates interlock. */
  plate: { marginHorizontal: -9 },
  message: { maxWidth: 400 },
});
