import { render, screen } from '@testing-library/react-native';
import TextField from './TextField';

test('the counter counts code points', () => {
  render(<TextField label="Nickname" value="ねこ🐈" characterLimit={12} />);

  expect(screen.getByText('3/12')).toBeOnTheScreen();
});

test('an error replaces the hint', () => {
  render(
    <TextField label="Nickname" value="" hint="A hint" error="An error" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('An error');
  expect(screen.queryByText('A hint')).not.toBeOnTheScreen();
});
