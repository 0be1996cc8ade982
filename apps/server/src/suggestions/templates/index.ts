import type { SkillArea } from './skill';

export const SKILL_AREAS: SkillArea[] = [];
