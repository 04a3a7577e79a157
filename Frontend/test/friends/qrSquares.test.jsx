import { render, screen } from '@testing-library/react-native';
import qrcode from 'qrcode';
import { Path } from 'react-native-svg';
import { QrSquares } from '../../src/components/friends/QrSquares.jsx';

test('an invite’s code has each dark square in its place, and no other', () => {
  const link = `https://alcove.example.com/invite/${'3f'.repeat(16)}`;
  render(<QrSquares text={link} size={208} color="black" />);

  const { modules } = qrcode.create(link);
  const drawn = [...screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\d+) (\d+)h1v1h-1z/g)];
  expect(drawn).toHaveLength(modules.data.filter(Boolean).length);
  expect(drawn.filter(([, x, y]) => !modules.get(Number(y), Number(x)))).toEqual([]);
});
