import {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    type ConfigPlugin,
} from 'expo/config-plugins'

const COLOR_NAME = 'colorAccent'

/** Colors Android's date and time dialogs. The picker's own plugin forces a light dialog in dark mode. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
    config,
    { light, dark },
) => {
    const { assignColorValue } = AndroidConfig.Colors
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles

    config = withAndroidColors(config, (modConfig) => ({
        ...modConfig,
        modResults: assignColorValue(modConfig.modResults, {
            name: COLOR_NAME,
            value: light,
        }),
    }))
    config = withAndroidColorsNight(config, (modConfig) => ({
        ...modConfig,
        modResults: assignColorValue(modConfig.modResults, {
            name: COLOR_NAME,
            value: dark,
        }),
    }))
    return withAndroidStyles(config, (modConfig) => ({
        ...modConfig,
        modResults: assignStylesValue(modConfig.modResults, {
            add: true,
            parent: getAppThemeGroup(),
            name: COLOR_NAME,
            value: `@color/${COLOR_NAME}`,
        }),
    }))
}

export default withAccentColor
