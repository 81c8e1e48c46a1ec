from fastapi import FastAPI


def create_google_calendar_mock() -> FastAPI:
    return FastAPI()
