import qrcode from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

function encode(text) {
  const { size: across, data } = qrcode.create(text).modules;
  const square = (isDark, at) =>
    isDark ? `M${at % across} ${Math.floor(at / across)}h1v1h-1z` : '';
  return { across, path: Array.from(data, square).join('') };
}

/** The dark squares of a QR code. Its parent gives the light ground and the border. */
export function QrSquares({ text, size, color }) {
  const { across, path } = useMemo(() => encode(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${across} ${across}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
