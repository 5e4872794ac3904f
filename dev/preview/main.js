import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const fontUrlsByPath = import.meta.glob('../../assets/fonts/*.ttf', {eager: true, query: '?url', import: 'default'});

async function loadFont([fontPath, url]) {
    const [, postScriptName] = fontPath.match(/([^/]+)\.ttf$/);
    document.fonts.add(await new FontFace(postScriptName, `url(${url})`).load());
}

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
Promise.all([LoadSkiaWeb({locateFile: () => canvasKitUrl}), ...Object.entries(fontUrlsByPath).map(loadFont)]).then(
    () => import('./renderPreview'),
);
