from fastapi import FastAPI


def create_language_model_mock() -> FastAPI:
    return FastAPI()
