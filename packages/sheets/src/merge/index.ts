export { matchStudents, type StudentMatch } from './match-students';
export { planImport, type ImportPlan } from './plan-import';
