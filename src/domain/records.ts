import type { components } from '../api/schema'

type Schemas = components['schemas']

export type Family = Schemas['Family']
export type Member = Schemas['Member']
export type Teen = Schemas['Teen']
export type Drive = Schemas['Drive']
export type SkillTick = Schemas['SkillTick']
export type Role = Member['role']
export type PositionSource = Drive['positionSource']
