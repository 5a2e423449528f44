from httpx2 import Response


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json().get("code")
