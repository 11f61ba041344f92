import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, useTheme } from '../theme';

const RISE = 64;
const SETTLE = { duration: 180, easing: Easing.out(Easing.cubic) };
const CLOSE_DISTANCE = 72;
const CLOSE_VELOCITY = 800;

interface SheetPanelProps {
  /** For a sheet that stays mounted while its caller hides it. */
  open?: boolean;
  onClose: () => void;
  /** With the grip, this is the part that drags, so that the content below is free to scroll. */
  header?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The surface of a bottom sheet: it rises when opened and closes when dragged down. The caller places it. */
export function SheetPanel({ open = true, onClose, header, children, style }: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const lowered = useReducedMotion() ? 0 : RISE;
  const drop = useSharedValue(lowered);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => drop.set(open ? withTiming(0, SETTLE) : lowered), [drop, open, lowered]);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: event => drop.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) onClose();
      else drop.set(withTiming(0, SETTLE));
    },
  });

  const surface: ViewStyle = {
    flexShrink: 1,
    paddingBottom: bottom,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.sheet,
  };

  return (
    <Animated.View style={[surface, style, moved]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View className="mb-2 mt-2 h-1 w-9 self-center rounded-full bg-border" />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
