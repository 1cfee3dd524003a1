import os
import secrets

# What Python and libpq need. A developer's own S3_BUCKET, for example, must not be inherited.
INHERITED_PREFIXES = ("HOME", "LD_", "PATH", "PG")


def build_production_environment(storage_directory, database_url, redis_port, smtp_port):
    """The variables of a production process, whose services are all on this machine."""
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(INHERITED_PREFIXES)
    }
    return inherited | {
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url,
        "DEFAULT_FROM_EMAIL": "Luckpenny <hello@luckpenny.example>",
        "EMAIL_URL": f"smtp://127.0.0.1:{smtp_port}",
        "OPERATOR_EMAIL": "privacy@luckpenny.example",
        "OPERATOR_NAME": "Example Ltd",
        "PROXY_COUNT": "1",
        "PUBLIC_URL": "https://luckpenny.example",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "STORAGE_DIRECTORY": str(storage_directory),
    }
