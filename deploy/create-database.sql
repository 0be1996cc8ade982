-- For psql, as a superuser, with the new user's password in DATABASE_PASSWORD.
\set ON_ERROR_STOP on
\getenv password DATABASE_PASSWORD
create role iep login createrole password :'password';
create database iep owner iep encoding 'UTF8' template template0;
revoke connect on database iep from public;
