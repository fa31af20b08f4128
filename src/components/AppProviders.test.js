import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createFakeServices } from '../../dev/createFakeServices';
import { AppProviders } from './AppProviders';

test('the Reduce Motion setting switches the theme’s animations off', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const services = createFakeServices();

  const { result } = await renderHook(() => useTheme(), {
    wrapper: (props) => <AppProviders services={services} {...props} />,
  });

  await waitFor(() => expect(result.current.animation.scale).toBe(0));
});
