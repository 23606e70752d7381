export { ExerciseIllustration } from './ExerciseIllustration';
export { ExerciseThumbnail } from './ExerciseThumbnail';
