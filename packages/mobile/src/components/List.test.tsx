import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl, Text, View } from 'react-native';

import { List } from './List';

function buildList(items: string[], onRefresh?: () => Promise<unknown>) {
  return (
    <List
      items={items}
      getKey={item => item}
      renderItem={item => <Text>{item}</Text>}
      placeholder={<Text>Nothing here</Text>}
      onRefresh={onRefresh}
    />
  );
}

function getCellLayoutHandler(item: string) {
  const cell = screen
    .UNSAFE_getAllByType(View)
    .findLast(
      view =>
        view.props.onLayout &&
        view.findAllByProps({ children: item }).length > 0
    );
  return cell?.props.onLayout as (event: unknown) => void;
}

describe('List', () => {
  // FlashList updates itself from timers, which these tests do not need.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('ignores the late layout event of a removed item', () => {
    render(buildList(['first', 'second']));
    const handleLayout = getCellLayoutHandler('second');
    screen.rerender(buildList(['first']));

    expect(() =>
      handleLayout({ nativeEvent: { layout: { width: 0, height: 0 } } })
    ).not.toThrow();
  });

  it.each([
    ['its items', ['first']],
    ['its placeholder', []],
  ])('spins over %s until a pulled refresh ends', async (_, items) => {
    let finishRefresh = () => {};
    const refresh = new Promise<void>(resolve => (finishRefresh = resolve));
    render(buildList(items, () => refresh));
    const getControl = () => screen.UNSAFE_getByType(RefreshControl);

    fireEvent(getControl(), 'refresh');
    expect(getControl().props.refreshing).toBe(true);

    await act(async () => finishRefresh());
    expect(getControl().props.refreshing).toBe(false);
  });
});
