import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorText } from './error-text';

test('each error is spoken once', () => {
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  render(<ErrorText error={null} />);
  screen.rerender(<ErrorText error={{ code: 'offline' }} />);
  screen.rerender(<ErrorText error={{ code: 'offline' }} />);
  screen.rerender(<ErrorText error="Too short" />);

  expect(spoken.mock.calls).toEqual([['No connection'], ['Too short']]);
});

test.each([
  [5, 'Threats aren’t allowed. That cost you 5 trust points.'],
  [0, 'Threats aren’t allowed.'],
  [undefined, 'Threats aren’t allowed.'],
])('a rejection that cost %s points', (trustCost, words) => {
  render(<ErrorText error={{ code: 'content_rejected', rule: 'threat', trustCost }} />);

  expect(screen.getByRole('alert')).toHaveTextContent(words);
});
