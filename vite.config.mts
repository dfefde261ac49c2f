import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: 'web',
  envDir: '..',
  envPrefix: 'EXPO_PUBLIC_',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  worker: { format: 'es' },
  build: { outDir: '../dist/web', emptyOutDir: true },
});
