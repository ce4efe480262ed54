"""Stands in for APNs and FCM: it keeps each push until `dev/push.fake.ts` collects it."""

from collections import defaultdict

from polyvane.push.messages import PushMessage
from polyvane.push.sender import PushOutcome, PushResult


class InMemoryPushSender:
    def __init__(self) -> None:
        self._messages_by_token: dict[str, list[PushMessage]] = defaultdict(list)

    async def send(self, message: PushMessage) -> PushResult:
        self._messages_by_token[message.push_token].append(message)
        return PushResult(PushOutcome.ACCEPTED)

    def pop_messages(self, push_token: str) -> list[PushMessage]:
        return self._messages_by_token.pop(push_token, [])
