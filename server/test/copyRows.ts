import { runSql } from './testDatabase.ts'

/** Copies a family's rows of one table `copyCount` times, with new IDs. */
export async function copyRows(
    databaseUrl: string,
    {
        table,
        familyId,
        copyCount,
    }: { table: string; familyId: string; copyCount: number },
) {
    await runSql(
        databaseUrl,
        `insert into ${table}
        select copy.* from ${table} source, generate_series(1, $2) n,
            jsonb_populate_record(source, jsonb_build_object('id', md5(source.id::text || n)::uuid)) copy
        where source.family_id = $1`,
        [familyId, copyCount],
    )
}
