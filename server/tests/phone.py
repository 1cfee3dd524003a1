from datetime import timedelta

from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

EMAIL = "pat@example.com"
PASSWORD = "copper kettle 41"


class Phone:
    """A signed-in API client that keeps its sync cursor. It starts with a first pull."""

    def __init__(self, http):
        self.http = http
        self.cursor = ""
        self.pull_page()

    def push_records(self, events=(), wins=(), links=()):
        body = {"cursor": self.cursor, "entryEvents": events, "wins": wins, "links": links}
        return self.http.post("/sync/push", body)

    def pull_page(self):
        response = self.http.get(f"/sync/pull?since={self.cursor}")
        if response.status_code == 200:
            self.cursor = response.json()["cursor"]
        return response

    def restore_records(self):
        """Pulls every page from the start."""
        self.cursor = ""
        pages = [self.pull_page().json()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page().json())
        return {
            list_name: [record for page in pages for record in page[list_name]]
            for list_name in ("entryEvents", "wins", "links")
        }

    def start_export(self):
        """Returns the export's URL path."""
        return f"/account/exports/{self.http.post('/account/exports').json()['id']}"


def create_access_token(user, lifetime_seconds=900):
    token = AccessToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=lifetime_seconds))
    return str(token)


def create_token_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_phone(user):
    return Phone(create_token_client(create_access_token(user)))


def sign_in(http, email=EMAIL, password=PASSWORD, **options):
    return http.post("/auth/login", {"email": email, "password": password}, **options)


def get_error(response):
    return response.status_code, response.json().get("code")
