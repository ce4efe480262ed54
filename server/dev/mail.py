"""Prints sign-in codes instead of mailing them."""


class ConsoleMailer:
    def __init__(self) -> None:
        self._newest_codes: dict[str, str] = {}

    async def send_sign_in_code(self, address: str, code: str) -> None:
        self._newest_codes[address] = code
        print(f"Sign-in code for {address}: {code}", flush=True)

    def find_newest_code(self, address: str) -> str | None:
        # Sign-in passes the address in lower case.
        return self._newest_codes.get(address.strip().lower())
