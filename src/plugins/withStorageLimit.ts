import {
    AndroidConfig,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins'

/** Android caps AsyncStorage at 6 MB by default, which a log of 5,000 drives can exceed. */
const withStorageLimit: ConfigPlugin = (config) =>
    withGradleProperties(config, (modConfig) => {
        modConfig.modResults =
            AndroidConfig.BuildProperties.updateAndroidBuildProperty(
                modConfig.modResults,
                'AsyncStorage_db_size_in_MB',
                '64',
            )
        return modConfig
    })

export default withStorageLimit
