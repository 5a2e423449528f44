"""Gives every failure the same body, whichever layer raised it."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from viscope.body_limit import BodyTooLargeError
from viscope.errors import (
    ApiError,
    ConflictError,
    ErrorBody,
    InvalidInputError,
    PayloadTooLargeError,
    UnavailableError,
)

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    # Messages quote input, which may hold unpaired surrogates.
    message = error.message.encode(errors="replace").decode()
    body = ErrorBody.model_construct(code=error.code, message=message, field=error.field)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = error.errors()[0]
        source, *path = detail["loc"]
        has_path = path and detail["type"] != "json_invalid"
        field = ".".join(map(str, path)) if has_path else source
        message = detail["msg"].removeprefix("Value error, ")
        return create_error_response(InvalidInputError(f"{field}: {message}", field))

    @app.exception_handler(BodyTooLargeError)
    async def handle_body_too_large(_: Request, error: BodyTooLargeError) -> JSONResponse:
        return create_error_response(PayloadTooLargeError(error.detail, "body"))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail, field=None)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, _: ClientDisconnect) -> JSONResponse:
        return await handle_http_error(request, HTTPException(400, "body is incomplete"))

    @app.exception_handler(exc.IntegrityError)
    async def handle_constraint_error(_: Request, error: exc.IntegrityError) -> JSONResponse:
        logger.warning("constraint_violated", error_type=type(error.orig).__name__)
        return create_error_response(ConflictError("The request conflicts with stored data"))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return create_error_response(UnavailableError("The database is unavailable; retry later"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and Uvicorn logs it.
        body = ErrorBody(code="internal_error", message="Internal server error", field=None)
        return JSONResponse(body.model_dump(), 500)
