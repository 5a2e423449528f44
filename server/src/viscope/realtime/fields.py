from typing import Annotated

from pydantic import StringConstraints

MAX_JPEG_BASE64_LENGTH = 512 * 1024

# Chosen by the client: one for each installation.
DeviceId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

# "/9j/" is the Base64 form of the bytes that start every JPEG.
JpegBase64 = Annotated[
    str, StringConstraints(max_length=MAX_JPEG_BASE64_LENGTH, pattern=r"^/9j/[A-Za-z0-9+/]*={0,2}$")
]
