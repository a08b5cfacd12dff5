const GERMAN = {locale: 'de-DE'};
const NIGHT = {isSystemNightMode: true};

const PORTRAIT_VIEWPORT = {width: 900, height: 900};
const LANDSCAPE_VIEWPORT = {width: 1300, height: 900};
const TABLET_VIEWPORT = {width: 1340, height: 1360};

/** Every scene is captured in these. */
const THEMES_AND_LANGUAGES = [
  {name: 'day_en', deviceState: {}},
  {name: 'day_de', deviceState: GERMAN},
  {name: 'night_en', deviceState: NIGHT},
  {name: 'night_de', deviceState: {...NIGHT, ...GERMAN}},
];

/** Only the main scenes are captured in these. German has the longer labels. */
const SIZES = [
  {name: 'small_de', deviceState: {...GERMAN, screenName: 'small'}},
  {
    name: 'landscape_en',
    deviceState: {isLandscape: true},
    viewport: LANDSCAPE_VIEWPORT,
  },
  {
    name: 'tablet_en',
    deviceState: {screenName: 'tablet'},
    viewport: TABLET_VIEWPORT,
    deviceScaleFactor: 1,
  },
  {name: 'large_font_de', deviceState: {...GERMAN, fontScale: 2}},
];

const VARIANTS = [
  ...THEMES_AND_LANGUAGES,
  ...SIZES.map(variant => ({...variant, hasMainScenesOnly: true})),
].map(variant => ({
  viewport: PORTRAIT_VIEWPORT,
  deviceScaleFactor: 2,
  ...variant,
}));

module.exports = {VARIANTS};
