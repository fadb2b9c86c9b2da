import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import Touchable from '../Touchable';

afterEach(() => jest.restoreAllMocks());

test('keeps the radio role on Android', () => {
  render(<Touchable role="radio" aria-checked onPress={jest.fn()} />);

  expect(screen.getByRole('radio')).toBeChecked();
});

test.each([
  ['radio', {'aria-checked': true}, true],
  ['checkbox', {'aria-checked': false}, false],
  ['tab', {'aria-selected': true}, true],
])(
  'presents a %s as a button with a selected state on iOS',
  (role, stateProps, isSelected) => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    render(<Touchable role={role} {...stateProps} onPress={jest.fn()} />);

    expect(
      screen.getByRole('button', {selected: isSelected}),
    ).toBeOnTheScreen();
  },
);
