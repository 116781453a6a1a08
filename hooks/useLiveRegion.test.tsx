import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useLiveRegion } from './useLiveRegion';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const said = () => announce.mock.calls.map(([message]) => message);
beforeEach(() => announce.mockClear());

it('says a message once when it appears, and again when it changes', () => {
  const { rerender } = renderHook(useLiveRegion);
  for (const text of ['Rerouting…', 'Rerouting…', "You're offline", undefined]) rerender(text);
  expect(said()).toEqual(['Rerouting…', "You're offline"]);
});

it('keeps quiet on a tab in the background', () => {
  const wrapper = ({ children }) => (
    <NavigationContext value={{ isFocused: () => false }}>{children}</NavigationContext>
  );
  renderHook(() => useLiveRegion('Location access is denied.'), { wrapper });
  expect(said()).toEqual([]);
});
