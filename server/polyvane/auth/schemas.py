from pydantic import Field

from polyvane.api.schemas import WITHOUT_NUL_PATTERN, ApiSchema


class SignInStartRequest(ApiSchema):
    redirect_uri: str = Field(max_length=500, pattern=WITHOUT_NUL_PATTERN)
    state: str = Field(min_length=1, max_length=500, pattern=WITHOUT_NUL_PATTERN)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="PKCE, method S256.")


class SignInStartResponse(ApiSchema):
    sign_in_url: str


class SignInCallbackRequest(ApiSchema):
    code: str = Field(min_length=1, max_length=200, pattern=WITHOUT_NUL_PATTERN)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class TokenResponse(ApiSchema):
    token: str = Field(description="A JWT whose subject is the user id.")
