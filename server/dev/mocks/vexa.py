from fastapi import FastAPI


def create_vexa_mock() -> FastAPI:
    return FastAPI()
