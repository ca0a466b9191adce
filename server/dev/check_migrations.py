"""Fails if the migrations do not produce the schema of the models."""

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database

with create_temporary_database("check") as database_url:
    command.check(create_alembic_config(database_url))
