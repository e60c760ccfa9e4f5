import { writeFile } from 'node:fs/promises'
import { createOpenApiDocument } from '../src/openApi.ts'

await writeFile(
    new URL('../openapi.json', import.meta.url),
    `${JSON.stringify(createOpenApiDocument(), null, 4)}\n`,
)
