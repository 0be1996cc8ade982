import { BEHAVIOR } from './behavior';
import { FINE_MOTOR } from './fine-motor';
import { GROSS_MOTOR } from './gross-motor';
import { LIFE_SKILLS } from './life-skills';
import { MATH } from './math';
import { READING } from './reading';
import { SOCIAL } from './social';
import { SPEECH } from './speech';
import { TRANSITION } from './transition';
import { WRITING } from './writing';
import type { SkillArea } from './skill';

export const SKILL_AREAS: SkillArea[] = [
  TRANSITION,
  MATH,
  WRITING,
  READING,
  SPEECH,
  FINE_MOTOR,
  GROSS_MOTOR,
  LIFE_SKILLS,
  BEHAVIOR,
  SOCIAL,
];
