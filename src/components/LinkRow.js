import { useTheme } from 'react-native-paper';
import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

/** A `ListRow` that opens a screen or a sheet, marked by a chevron after `children`. */
export function LinkRow({ children, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow {...rowProps}>
      {children}
      <AppIcon name="chevron-right" color={colors.secondaryText} />
    </ListRow>
  );
}
