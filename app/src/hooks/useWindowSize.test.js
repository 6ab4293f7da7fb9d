import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useWindowSize } from './useWindowSize';

describe('useWindowSize', () => {
  test.each([
    { width: 360, height: 740, fontScale: 1, isTight: false },
    { width: 360, height: 740, fontScale: 1.5, isTight: true },
    { width: 320, height: 640, fontScale: 0.8, isTight: true },
  ])(
    'sets both breakpoints to $isTight at $width × $height with fontScale $fontScale',
    ({ isTight, ...window }) => {
      Dimensions.set({ window });

      const { result } = renderHook(useWindowSize);

      expect(result.current).toEqual({ isNarrow: isTight, isShort: isTight });
    },
  );
});
