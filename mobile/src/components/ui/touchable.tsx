import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { Platform, Pressable } from 'react-native';
import { isStrayTap } from './stray-tap';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'children'> & {
  onPress: () => void;
  children?: ReactNode;
};

/** react-native-web answers the space bar only for buttons, but it is how a keyboard works a checkbox or a switch. */
function spaceBarProps({ role, onPress }: TouchableProps): object | undefined {
  if (Platform.OS !== 'web' || !role || role === 'button')
    return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === ' ' && event.target === event.currentTarget) {
        event.preventDefault();
        onPress();
      }
    },
  };
}

/** Everything that can be pressed is built on this, so it has a role and shows the press. */
export function Touchable(props: TouchableProps): ReactNode {
  const feedback = props.disabled ? 'opacity-40' : 'active:opacity-60 web:hover:brightness-97 web:dark:hover:brightness-115';
  return (
    <Pressable
      role="button"
      {...spaceBarProps(props)}
      {...props}
      onPress={event => isStrayTap(event) || props.onPress()}
      className={`${feedback} ${props.className ?? ''}`}
    />
  );
}
