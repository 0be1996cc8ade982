-- For psql, as a superuser, with the new user's password in DATABASE_PASSWORD.
\set ON_ERROR_STOP on
\getenv password DATABASE_PASSWORD
-- A statement that fails would be logged, and this one holds the password.
set log_min_error_statement = panic;
create role iep login createrole password :'password';
create database iep owner iep encoding 'UTF8' template template0;
revoke connect on database iep from public;
-- Postgres would otherwise log the row or statement that it refuses, with a student's text or an email address.
alter database iep set log_error_verbosity = terse;
alter database iep set log_min_error_statement = panic;
