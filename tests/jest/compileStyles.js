const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const fs = require('node:fs');
const path = require('node:path');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css to NativeWind's native style data, as Metro does for a phone bundle. */
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const source = fs.readFileSync('src/global.css', 'utf8');
  const { css } = await postcss([tailwindcss('tailwind.config.ts')]).process(source, { from: undefined });
  const styleData = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  fs.writeFileSync(path.join(__dirname, 'styles.generated.json'), JSON.stringify(styleData));
};
