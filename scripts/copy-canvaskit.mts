// The browser preview runs Skia as WebAssembly, which it loads from its public directory.
import { copyFileSync } from 'node:fs';

copyFileSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'dev/public/canvaskit.wasm');
