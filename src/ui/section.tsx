import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slant } from './slant';
import { Inline } from './stack';
import { Text } from './text';
import { SPACE, useColors } from './theme';

interface HeadingProps {
  title: string;
  /** A quiet button or a caption at the far end. */
  aside?: ReactNode;
}

export function SectionHeading({ title, aside }: HeadingProps): ReactNode {
  const colors = useColors();
  return (
    <Inline inset style={styles.heading}>
      <Slant width={8} height={16} color={colors.accent} />
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {aside}
    </Inline>
  );
}

export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 40, paddingVertical: SPACE.xs },
  title: { flex: 1 },
});
