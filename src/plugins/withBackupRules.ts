import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    type ConfigPlugin,
} from 'expo/config-plugins'

const RULE_FILES = {
    // Android 12 and later.
    'data_extraction_rules.xml': `<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
`,
    'full_backup_content.xml': `<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
</full-backup-content>
`,
}

/**
 * Limits Android backups to AsyncStorage's database, and cloud backups to those with end-to-end
 * encryption, because the database holds the device ID. The rest describes the old phone.
 */
const withBackupRules: ConfigPlugin = (config) => {
    const configWithManifest = withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            modConfig.modResults,
        )
        application.$['android:dataExtractionRules'] =
            '@xml/data_extraction_rules'
        application.$['android:fullBackupContent'] = '@xml/full_backup_content'
        return modConfig
    })

    return withDangerousMod(configWithManifest, [
        'android',
        async (modConfig) => {
            const directory = path.join(
                modConfig.modRequest.platformProjectRoot,
                'app/src/main/res/xml',
            )
            await mkdir(directory, { recursive: true })
            for (const [fileName, xml] of Object.entries(RULE_FILES))
                await writeFile(path.join(directory, fileName), xml)
            return modConfig
        },
    ])
}

export default withBackupRules
