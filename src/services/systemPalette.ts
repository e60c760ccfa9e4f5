// iOS has no wallpaper palette. Android resolves this module to systemPalette.android.ts.
export { getBrandPalette as getSystemPalette } from '../theme/palette'
