import html
import re

from tests.support.dispatcher import run_enqueued_jobs
from throughline.admin.pages import SESSION_COOKIE


def read_hidden_fields(response):
    return dict(re.findall(r'<input type="hidden" name="(\w+)" value="([^"]*)"', response.text))


def submit_form(client, path, *, form_path=None, **fields):
    """Opens the page at `form_path`, by default `path`, and posts its form as a browser would."""
    hidden_fields = read_hidden_fields(client.get(form_path or path))
    return client.post(path, data=hidden_fields | fields)


def get_alerts(response):
    return [html.unescape(text) for text in re.findall(r'role="alert"[^>]*>([^<]+)', response.text)]


def receive_link(runtime, mailbox, recipient):
    """Runs the email job, and returns the path of the link in the latest email."""
    run_enqueued_jobs(runtime)
    return re.search(r"http://testserver(\S+)", mailbox.list_messages(recipient)[0]["text"])[1]


class AdminBrowser:
    def __init__(self, member):
        self.client = member.client
        self.base_path = f"/admin/{member.org_id}"
        self.client.cookies.set(SESSION_COOKIE, member.token)

    def open_page(self, path, **params):
        return self.client.get(f"{self.base_path}/{path}", params=params)

    def submit_form(self, path, **fields):
        form_path = f"{self.base_path}/import"
        return submit_form(self.client, f"{self.base_path}/{path}", form_path=form_path, **fields)

    def invite_person(self, email, **fields):
        return self.submit_form("people/invite", **{"name": "Ada Nilsen", "email": email} | fields)

    def change_manager(self, member, manager):
        return self.submit_form(f"people/{member.id}", name="moved", managerEmail=manager.email)

    def deactivate_person(self, member, successor=None):
        email = successor.email if successor else ""
        return self.submit_form(f"people/{member.id}/deactivate", successorEmail=email)

    def preview_import(self, content):
        data = content.encode() if isinstance(content, str) else content
        fields = read_hidden_fields(self.open_page("import"))
        files = {"file": ("people.csv", data)}
        return self.client.post(f"{self.base_path}/import", data=fields, files=files)

    def confirm_import(self, preview):
        return self.client.post(f"{self.base_path}/import", data=read_hidden_fields(preview))

    def import_people(self, content):
        return self.confirm_import(self.preview_import(content))
