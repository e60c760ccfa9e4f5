import type { Services } from '../../src/services/types'
import { getBrandPalette } from '../../src/theme/palette'
import {
    FakeAdBanner,
    FakeDateTimePicker,
    FakeKeepAwake,
} from './fakeComponents'
import {
    createFakeConnectivity,
    createFakeCrashReporter,
    createFakeExporter,
    createFakeHaptics,
    createFakeIdGenerator,
    createFakeLinkOpener,
    createFakeLocator,
    createFakeQuickAction,
} from './fakeDevices'
import { createFakeNotifier } from './fakeNotifier'

/** Every service except `fetch` and `storage`. A fake's switches and recorded calls are its properties. */
export function createFakeServices<Overrides extends Partial<Services>>(
    overrides?: Overrides,
) {
    return {
        apiBaseUrl: 'https://api.rightseat.test',
        appVersion: '1.2.3',
        idGenerator: createFakeIdGenerator(),
        locator: createFakeLocator(),
        connectivity: createFakeConnectivity(),
        crashReporter: createFakeCrashReporter(),
        notifier: createFakeNotifier(),
        exporter: createFakeExporter(),
        haptics: createFakeHaptics(),
        linkOpener: createFakeLinkOpener(),
        quickAction: createFakeQuickAction(),
        setRootBackgroundColor: () => Promise.resolve(),
        moveScreenReaderFocus: () => undefined,
        getPalette: getBrandPalette,
        KeepAwake: FakeKeepAwake,
        DateTimePicker: FakeDateTimePicker,
        AdBanner: FakeAdBanner,
        ...(overrides as Overrides),
    }
}
