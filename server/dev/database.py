import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 3


def create_database_if_missing(database_url: str) -> None:
    """Raises psycopg.Error if PostgreSQL is unreachable or refuses to create the database."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        database_name = str(conninfo_to_dict(database_url)["dbname"])
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            # The ORM has no operation that creates a database.
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
