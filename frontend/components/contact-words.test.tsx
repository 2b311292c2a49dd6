import { render, screen } from '@testing-library/react-native';
import { lightColours } from '../theme/colours';
import { ContactWords } from './contact-words';

test('marks the detail among the words around it, and goes when the detail does', async () => {
  render(
    <ContactWords text={'The sea is calm.\nAdd me on insta annamuster if you feel like talking'} />,
  );
  expect(await screen.findByText('annamuster', {}, { timeout: 30_000 })).toHaveStyle({
    backgroundColor: lightColours.dangerFill,
  });
  expect(screen.getByText('… me on insta annamuster if you feel …')).toBeTruthy();

  screen.rerender(<ContactWords text="My insta is broken" />);
  expect(screen.toJSON()).toBeNull();
});
