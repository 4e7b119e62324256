import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SideScroll } from '..';

jest.mock('../../Icon', () => ({ Icon: 'Icon' }));

test('an arrow stands on each side that holds more', () => {
  render(<SideScroll />);
  const row = screen.UNSAFE_getByType(ScrollView);
  const arrows = () => screen.UNSAFE_queryAllByType('Icon').map(({ props }) => props.name);
  const scrollTo = (x) => fireEvent.scroll(row, { nativeEvent: { contentOffset: { x } } });

  fireEvent(row, 'contentSizeChange', 330, 44);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(arrows()).toEqual([]);
  fireEvent(row, 'contentSizeChange', 600, 44);
  expect(arrows()).toEqual(['chevron-forward']);
  scrollTo(100);
  expect(arrows()).toEqual(['chevron-back', 'chevron-forward']);
  scrollTo(280);
  expect(arrows()).toEqual(['chevron-back']);
});
