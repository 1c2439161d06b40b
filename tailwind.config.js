const {
  defaultColors,
  fontFamilies,
  radii,
  textSizes,
} = require('./src/theme/tokens');

function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      mapValue(value, name),
    ]),
  );
}

// fontWeight would redefine font-bold, which selects a font family here. The
// others render differently on the phone and in the preview: use `style`.
const disabledPlugins = [
  'boxShadow',
  'caretColor',
  'divideColor',
  'divideWidth',
  'fill',
  'fontWeight',
  'letterSpacing',
  'lineHeight',
  'preflight',
  'space',
  'stroke',
  'strokeWidth',
  'transform',
  'transitionProperty',
];

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(disabledPlugins.map(name => [name, false])),
  theme: {
    // ThemeVariables sets the CSS variables from the user's preferences.
    colors: {
      transparent: 'transparent',
      ...mapValues(defaultColors, (_color, name) => `var(--${name})`),
    },
    borderRadius: mapValues(radii, radius => `${radius}px`),
    fontFamily: fontFamilies,
    fontSize: mapValues(textSizes, sizes =>
      sizes.map(size => `calc(${size}px * var(--textScale))`),
    ),
  },
};
