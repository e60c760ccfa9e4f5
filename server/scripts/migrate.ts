import { migrateDatabase } from '../src/database/migrate.ts'
import { runCommand } from '../src/runCommand.ts'

await runCommand(async (env, logger) => {
    await migrateDatabase(env.DATABASE_URL)
    logger.info('migrated')
})
