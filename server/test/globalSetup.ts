import type { TestProject } from 'vitest/node'
import { migrateDatabase } from '../src/database/migrate.ts'
import { createTestDatabase } from './testDatabase.ts'

declare module 'vitest' {
    interface ProvidedContext {
        databaseUrl: string
    }
}

/** One database for the run. Tests are isolated by having their own family. */
export async function setup(project: TestProject) {
    const database = await createTestDatabase()
    await migrateDatabase(database.url)
    project.provide('databaseUrl', database.url)
    return () => database.drop()
}
