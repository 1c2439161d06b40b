from pydantic import Field

from rolvia.schemas import ApiModel, Language, RequestModel
from rolvia.users.credentials import EmailAddress, NewPassword, Password
from rolvia.users.profile import Profile
from rolvia.users.schemas import Account


class SignupRequest(RequestModel):
    email: EmailAddress
    password: NewPassword
    profile: Profile | None = Field(
        default=None, description="Sent only when the user agrees to profile sync."
    )


class LoginRequest(RequestModel):
    email: EmailAddress
    password: Password


class RefreshTokenRequest(RequestModel):
    refresh_token: str = Field(max_length=1024, repr=False)


class ForgotPasswordRequest(RequestModel):
    email: EmailAddress
    language: Language = "en"


class ResetPasswordRequest(RequestModel):
    email: EmailAddress
    code: str = Field(
        min_length=1,
        max_length=32,
        repr=False,
        description="The mailed code. Characters other than digits are ignored.",
    )
    password: NewPassword


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: Account
