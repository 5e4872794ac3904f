import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** `.web.js` selects the libraries' own web builds. The project has no such file. */
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

/** Some libraries publish JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
    root: import.meta.dirname,
    envPrefix: 'WARHOST_API_',
    clearScreen: false,
    plugins: [react()],
    define: {__DEV__: mode !== 'production', global: 'globalThis'},
    resolve: {
        extensions,
        alias: [
            {find: /^react-native$/, replacement: 'react-native-web'},
            {find: /^(core|infra|app)\//, replacement: `${PROJECT_DIRECTORY}/src/$1/`},
        ],
    },
    optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
    build: {
        outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
        emptyOutDir: true,
        reportCompressedSize: false,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: {moduleTypes},
    },
    server: {strictPort: true},
}));
