import { createConfig } from './createConfig';

export default createConfig(
  'screenshots.spec.ts',
  8098,
  'npx expo export --platform web dev && npx expo serve dev/dist',
);
