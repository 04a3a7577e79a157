import { renderHook } from '@testing-library/react-native';
import { useNotableFirst } from '../../src/components/sharing/useNotableFirst.js';

const crowd = (count, facts) =>
  Array.from({ length: count }, (_, id) => ({ user: { id }, ...facts[id] }));

const useFirstThree = (people) =>
  useNotableFirst(people, ({ linked }) => linked)
    .slice(0, 3)
    .map(({ user }) => user.id);

test('among 500, links and screenshots come first, and a switched link keeps its place', () => {
  const { result, rerender } = renderHook(useFirstThree, { initialProps: [] });
  rerender(crowd(500, { 300: { linked: true } }));
  expect(result.current).toEqual([300, 0, 1]);
  rerender(crowd(500, { 7: { linked: true }, 499: { screenshotAt: '2027-01-10T20:00:00Z' } }));
  expect(result.current).toEqual([499, 300, 0]);
});

test('a short list keeps its order', () => {
  const { result } = renderHook(useFirstThree, { initialProps: crowd(3, { 2: { linked: true } }) });
  expect(result.current).toEqual([0, 1, 2]);
});
