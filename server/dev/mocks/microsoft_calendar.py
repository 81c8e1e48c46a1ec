from fastapi import FastAPI


def create_microsoft_calendar_mock() -> FastAPI:
    return FastAPI()
