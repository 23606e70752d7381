import { render, screen } from '@testing-library/react-native';

import { ExerciseIllustration, ExerciseThumbnail } from '..';

it('labels the illustration with the exercise name', () => {
  render(<ExerciseIllustration exerciseId="sit_to_stand" />);

  expect(screen.getByRole('image', { name: 'Sit to stand: start and end position' })).toBeOnTheScreen();
});

it('hides the thumbnail from screen readers', () => {
  render(<ExerciseThumbnail exerciseId="sit_to_stand" size={48} />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});
