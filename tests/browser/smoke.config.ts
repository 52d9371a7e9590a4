import { createConfig } from './createConfig';

// The development server, because an export would hide React's warnings.
export default createConfig('smoke.spec.ts', 8097, 'npm run dev --');
