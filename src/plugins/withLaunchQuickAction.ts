import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import {
    IOSConfig,
    withDangerousMod,
    type ConfigPlugin,
} from 'expo/config-plugins'

const MODULE_IMPORT = 'internal import ExpoQuickActions\n'
const EXTENSION_POINT = '  // Extension point for config plugins.\n'
const SCENE_OVERRIDE = `  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let shortcutItem = connectionOptions.shortcutItem {
      _ = ExpoQuickActionsAppDelegate().application(
        UIApplication.shared,
        didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem]
      )
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }
`

/**
 * expo-quick-actions reads the action that launched the app from the launch options, which the
 * iOS scene life cycle leaves empty. This hands it the action from the scene's options.
 */
const withLaunchQuickAction: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'ios',
        async (modConfig) => {
            const filePath = path.join(
                IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot),
                'SceneDelegate.swift',
            )
            const source = await readFile(filePath, 'utf8')
            if (source.includes(MODULE_IMPORT)) return modConfig
            if (!source.includes(EXTENSION_POINT))
                throw new Error(
                    `${filePath} lacks the line "${EXTENSION_POINT.trim()}"`,
                )
            await writeFile(
                filePath,
                `${MODULE_IMPORT}${source.replace(EXTENSION_POINT, EXTENSION_POINT + SCENE_OVERRIDE)}`,
            )
            return modConfig
        },
    ])

export default withLaunchQuickAction
