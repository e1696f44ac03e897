import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../../server/api/openapi.yaml',
  output: 'src/api/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
});
