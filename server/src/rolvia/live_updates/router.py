import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError

from rolvia.errors import InvalidInputError
from rolvia.geometry import BoundingBox, parse_bbox
from rolvia.live_updates.listener import ChangeListener
from rolvia.live_updates.subscriptions import Subscription

MAX_MESSAGE_LENGTH = 256
LISTENER_TIMEOUT_S = 5


class SubscriptionMessage(BaseModel):
    bbox: str


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[dict[str, ChangeListener]]:
    listener = ChangeListener(app.state.context.settings.database_url)
    task = asyncio.create_task(listener.forward_changes())
    yield {"change_listener": listener}
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(lifespan=run_change_listener)


def _parse_message(text: str | None) -> BoundingBox:
    if text is not None and len(text) <= MAX_MESSAGE_LENGTH:
        with suppress(ValidationError, InvalidInputError):
            return parse_bbox(SubscriptionMessage.model_validate_json(text).bbox)
    reason = (
        'message must be {"bbox": "minLng,minLat,maxLng,maxLat"}, '
        f"at most {MAX_MESSAGE_LENGTH} characters"
    )
    raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason)


async def _receive_bboxes(websocket: WebSocket, subscription: Subscription) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        subscription.bbox = _parse_message(message.get("text"))


async def _send_changes(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"placeId": str(await subscription.changed_place_ids.get())})


async def _raise_on_missed_change(subscription: Subscription) -> None:
    await subscription.has_missed_change.wait()
    raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "changes were missed")


@router.websocket("/ws/place-updates")
async def stream_place_updates(websocket: WebSocket) -> None:
    listener: ChangeListener = websocket.state.change_listener
    try:
        await asyncio.wait_for(listener.is_listening.wait(), LISTENER_TIMEOUT_S)
    except TimeoutError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database unavailable") from None

    subscription = Subscription()
    listener.subscriptions.add(subscription)
    tasks: list[asyncio.Task[None]] = []
    try:
        await websocket.accept()
        tasks = [
            asyncio.create_task(_receive_bboxes(websocket, subscription)),
            asyncio.create_task(_send_changes(websocket, subscription)),
            asyncio.create_task(_raise_on_missed_change(subscription)),
        ]
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished_tasks.pop().result()
    finally:
        listener.subscriptions.remove(subscription)
        for task in tasks:
            task.cancel()
