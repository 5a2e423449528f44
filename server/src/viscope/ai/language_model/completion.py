"""The optional model, behind an OpenAI-compatible endpoint that the operator configures."""

from importlib import import_module

from anyio import fail_after

from viscope.ai.evidence import Evidence
from viscope.ai.language_model.prompt import (
    INSTRUCTIONS,
    LANGUAGE_NAMES,
    build_data_message,
    select_prompt_runs,
)
from viscope.ai.language_model.verification import ModelReply, verify_reply
from viscope.ai.schemas import AiQuestion, Explanation
from viscope.logs import logger
from viscope.settings import Settings


def load_model_client(settings: Settings) -> None:
    """The import takes about a second: only a server with a model spends it, and at start-up."""
    if settings.ai_base_url:
        import_module("openai.resources.chat")


async def fetch_completion(settings: Settings, instructions: str, data_message: str) -> str:
    from openai import AsyncOpenAI

    # An explicit key keeps the client from sending OPENAI_API_KEY to this endpoint.
    api_key = settings.ai_api_key.get_secret_value() or "unset"
    async with AsyncOpenAI(base_url=settings.ai_base_url, api_key=api_key, max_retries=0) as client:
        # The client's own timeout applies to each read, so a slow stream would never reach it.
        with fail_after(settings.ai_timeout_seconds):
            completion = await client.chat.completions.create(
                model=settings.ai_model,
                messages=[
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": data_message},
                ],
                response_format={"type": "json_object"},
            )
    return completion.choices[0].message.content or ""


async def request_explanation(
    settings: Settings, body: AiQuestion, evidence: Evidence, engine_answer: Explanation
) -> Explanation | None:
    """None means that the engine's answer stands."""
    if not settings.ai_base_url or not evidence.runs or evidence.missing_codes:
        return None
    runs = select_prompt_runs(evidence, engine_answer)
    instructions = INSTRUCTIONS.format(language=LANGUAGE_NAMES[body.language])
    data_message = build_data_message(body, evidence, runs, engine_answer)
    try:
        content = await fetch_completion(settings, instructions, data_message)
        return verify_reply(ModelReply.model_validate_json(content), runs, engine_answer)
    except Exception as error:
        # The client does not validate responses, so a faulty endpoint can cause any exception.
        # Its message can quote the reply, which does not belong in a log.
        logger.warning("model_reply_unused", reason=type(error).__name__)
        return None
