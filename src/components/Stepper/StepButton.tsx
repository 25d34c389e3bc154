import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  usePalette,
} from '../../theme';
import { PressTarget } from '../PressTarget';

const REPEAT_INTERVAL_MS = 120;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onStep(): void;
}

/** Steps once for a tap, and repeatedly while it is held. */
export function StepButton({
  icon: Icon,
  label,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isHeld, setIsHeld] = useState(false);

  // A disabled button may not report its release.
  const repeatStep = useEffectEvent(() =>
    isDisabled ? setIsHeld(false) : onStep(),
  );

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <PressTarget
      label={label}
      disabled={isDisabled}
      onPress={() => onStep()}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
    >
      <View style={styles.button}>
        <Icon size={18} color={palette.text} />
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.inputFill,
  },
}));
