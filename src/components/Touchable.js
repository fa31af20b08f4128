import { TouchableRipple } from 'react-native-paper';

/** A pressable area whose ripple is clipped to its rounded corners. `onPress` is called without the event. */
export function Touchable({ role = 'button', isDisabled = false, onPress, children, ...rippleProps }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      aria-disabled={isDisabled}
      onPress={() => onPress()}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
