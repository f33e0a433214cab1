import { render, screen } from '@testing-library/react-native';

import { ReportButton } from './ReportButton';

it('has no string child outside a Text, which only the browser accepts', () => {
  render(<ReportButton onPress={jest.fn()} />);

  expect(screen.toJSON()).toMatchObject({
    children: [expect.objectContaining({ type: 'View' })],
  });
});
