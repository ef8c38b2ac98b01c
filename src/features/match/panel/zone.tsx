import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { HOLD_STEP, signed, TAP_STEP } from '@/domain/life';
import { TABLE } from '@/ui/theme';
import { trackPresses } from './presses';

interface Props {
  /** Whose life, or which counter. */
  subject: string;
  sign: 1 | -1;
  /** Must keep its identity: a new one would drop the presses that are under way. */
  onChange: (delta: number) => Promise<unknown>;
  /** Lets a list around it scroll. */
  scrolls?: boolean;
  testID?: string;
}

/** No finger travels this far. */
const NEVER = 100_000;

/** What a screen reader or a keyboard uses in place of a touch. */
function withoutTouch(step: (size: number) => unknown, holdLabel: string): ViewProps {
  if (Platform.OS === 'web') {
    // A click with no pointer behind it has a `detail` of 0; the others were counted as touches.
    const onClick = ({ detail, shiftKey }: MouseEvent): unknown =>
      detail === 0 && step(shiftKey ? HOLD_STEP : TAP_STEP);
    // The click that follows a touch asks for a frame, and Chromium holds the database's answer
    // back until that frame is drawn. The total would then show a whole frame later.
    const onTouchEnd = (event: TouchEvent): unknown => event.cancelable && event.preventDefault();
    return { onClick, onTouchEnd } as unknown as ViewProps;
  }
  return {
    accessible: true,
    accessibilityActions: [
      // VoiceOver's double tap arrives as `onAccessibilityTap`, TalkBack's as this action.
      ...(Platform.OS === 'android' ? [{ name: 'activate' }] : []),
      { name: 'hold', label: holdLabel },
    ],
    onAccessibilityTap: () => step(TAP_STEP),
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === 'hold' ? HOLD_STEP : TAP_STEP),
  };
}

/** One half of a panel: a tap is 1, a hold is 5. */
export const Zone = memo(function Zone({
  subject,
  sign,
  onChange,
  scrolls,
  testID,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0));

  const presses = useMemo(
    () =>
      trackPresses({
        step: (size) => onChange(sign * size),
        light: (on) => opacity.setValue(on ? 1 : 0),
      }),
    [onChange, sign, opacity],
  );
  useEffect(() => presses.cancelAll, [presses]);

  // In a browser the library also reports Enter and Space, which already count as a click.
  const each = (notify: (finger: number) => void) => (event: GestureTouchEvent) => {
    if (event.pointerType === PointerType.KEY) return;
    for (const touch of event.changedTouches) notify(touch.id);
  };

  // A pan that never activates reports every finger, cancels no other zone's gesture, and ends by
  // itself when the last finger lifts. The library's tap and long press do none of the three.
  const gesture = usePanGesture({
    testID,
    disableReanimated: true,
    minDistance: NEVER,
    onTouchesDown: each(presses.down),
    onTouchesUp: each(presses.up),
    onTouchesCancel: each(presses.cancel),
  });

  const label = (size: number): string =>
    t('table.change', { subject, change: signed(sign * size) });

  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? 'manipulation' : 'none'}>
      <View collapsable={false} style={styles.zone}>
        {/* The library does not follow a mouse out of a button, so the button is one level down. */}
        <View
          role="button"
          aria-label={label(TAP_STEP)}
          testID={testID}
          style={styles.zone}
          {...withoutTouch((size) => onChange(sign * size), label(HOLD_STEP))}
        />
        <Animated.View pointerEvents="none" style={[styles.light, { opacity }]} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  zone: { flex: 1, outlineOffset: -6 },
  light: { position: 'absolute', inset: 0, backgroundColor: TABLE.lit },
});
