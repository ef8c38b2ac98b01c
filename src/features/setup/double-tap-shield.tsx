import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SIZE } from '@/ui/theme';

/** Too short to read a new step and aim at it, and long enough for a finger that bounces. */
const SHIELD_MS = 250;

interface Spot {
  left: number;
  top: number;
}

export interface Shield {
  raise(): void;
}

interface Props {
  ref: Ref<Shield>;
  children: ReactNode;
}

/**
 * A pick puts the next step under the finger, where a double tap would pick again. So that spot,
 * and only that spot, is covered for a moment. This view must fill the window.
 */
export function DoubleTapShield({ ref, children }: Props): ReactNode {
  const touched = useRef<Spot | null>(null);
  const [covered, setCovered] = useState<Spot | null>(null);
  useImperativeHandle(ref, () => ({ raise: () => setCovered(touched.current) }), []);

  useEffect(() => {
    if (!covered) return;
    const timeout = setTimeout(() => setCovered(null), SHIELD_MS);
    return () => clearTimeout(timeout);
  }, [covered]);

  function noticeTouch({ nativeEvent }: GestureResponderEvent): boolean {
    touched.current = { left: nativeEvent.pageX, top: nativeEvent.pageY };
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
      {children}
      {covered && <View collapsable={false} style={[styles.shield, covered]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: SIZE.target,
    height: SIZE.target,
    margin: -SIZE.target / 2,
  },
});
