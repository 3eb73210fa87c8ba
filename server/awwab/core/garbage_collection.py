"""A full collection visits the objects of every open socket, and pauses the worker meanwhile."""

import gc
import time

from awwab.core.sockets import socketio

FULL_COLLECTION_INTERVAL_SECONDS = 300
# Keeps the second generation small, and never starts a full collection.
THRESHOLDS = (700, 2, 2**31 - 1)


def schedule_garbage_collection() -> None:
    """Call it after start-up, whose objects are then excluded from every collection."""
    gc.freeze()
    gc.set_threshold(*THRESHOLDS)
    socketio.start_background_task(_collect_periodically)


def _collect_periodically() -> None:
    while True:
        time.sleep(FULL_COLLECTION_INTERVAL_SECONDS)
        gc.collect()
