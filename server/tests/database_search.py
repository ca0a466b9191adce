"""Reads every table that the database has, so a table added later is covered without a change here."""

from sqlalchemy import inspect, text


def dump_tables(session_factory):
    """Return the sorted rows of each table, as text."""
    with session_factory() as session:
        return {
            table: sorted(str(tuple(row)) for row in session.execute(text(f'SELECT * FROM "{table}"')))
            for table in inspect(session.connection()).get_table_names()
        }


def list_tables_containing(session_factory, *terms):
    return [
        table
        for table, rows in dump_tables(session_factory).items()
        if any(term.lower() in row.lower() for row in rows for term in terms)
    ]
