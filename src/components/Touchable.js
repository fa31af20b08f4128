import { TouchableRipple } from 'react-native-paper';

/** A pressable area whose ripple is clipped to its rounded corners. Takes any number of children. */
export function Touchable({ role = 'button', isDisabled = false, children, ...rippleProps }) {
  return (
    <TouchableRipple borderless role={role} disabled={isDisabled} aria-disabled={isDisabled} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
