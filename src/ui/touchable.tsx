import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { coverTap } from './tap-cover';

/** While a promise that it returns is pending, further presses are ignored. */
export type Action = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** For a key that is meant to be tapped in quick succession: every tap counts. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A double tap is one press: see `coverTap`. */
export function Touchable({
  onPress,
  repeats,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const busy = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (!repeats) coverTap(event);
    if (busy.current) return;
    const result = onPress();
    if (repeats || !(result instanceof Promise)) return;
    busy.current = true;
    void result.finally(() => (busy.current = false));
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
