import os

from alembic import context

from dayrig.models.base import Base
from dayrig.runtime import create_database_engine

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
