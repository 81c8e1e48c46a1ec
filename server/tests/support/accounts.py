from dev.people import PASSWORD

NEW_PASSWORD = "a long new password"


def sign_in(client, email, password=PASSWORD, **fields):
    return client.post("/auth/login", json={"email": email, "password": password, **fields})
