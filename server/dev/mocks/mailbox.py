from fastapi import FastAPI


def create_mailbox(smtp_port: int) -> FastAPI:
    return FastAPI()
