import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/generated/api',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true }, requests: false },
    {
      name: '@hey-api/sdk',
      validator: { response: true },
      operations: { strategy: 'single', containerName: 'Api' },
    },
  ],
});
