import { type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Added to `style` during a press. It also gives feedback when reduced motion stops the spring. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that springs inward while pressed. */
export function Touchable({ style, pressedStyle = { opacity: 0.7 }, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const updatePressState = (nextIsPressed: boolean) => {
    setIsPressed(nextIsPressed);
    scale.set(withSpring(nextIsPressed ? PRESSED_SCALE : 1, PRESS_SPRING));
  };

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => updatePressState(true)}
      onPressOut={() => updatePressState(false)}
      style={[style, isPressed && pressedStyle, scaleStyle]}
      {...props}
    />
  );
}
