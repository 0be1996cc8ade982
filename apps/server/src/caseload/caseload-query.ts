/** Plain text, so that pgbench can run it too. */
export const CASELOAD_QUERY = `
  select json_build_object('students', coalesce(json_agg(student), '[]'), 'plannerCursor', app.planner_cursor())::text as result
  from (select student_id as id, scope || '.' || revision as cursor from app.caseload order by student_id) student`;
