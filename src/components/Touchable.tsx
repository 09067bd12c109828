import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of every control: a role, pressed feedback and keyboard activation. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  // On the web, Pressable handles the space key only for the button role.
  const keyboardProps = {
    onKeyDown(event: KeyEvent): void {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboardProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
